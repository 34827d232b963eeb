import { lastDose } from '../history/last-dose';
import { pendingReminders } from '../progress/outcomes';
import { activeProtocols, doseOf } from './protocols';

/** Of a peptide's active protocols, the one that is due first: a later step may have a higher dose. */
function currentProtocol(state, peptideId) {
  const protocols = activeProtocols(state).filter((each) => each.peptideId === peptideId);
  if (protocols.length < 2) return protocols[0];
  const [first] = pendingReminders(state)
    .filter(({ protocolId }) => protocols.some(({ id }) => id === protocolId))
    .sort((a, b) => a.dueAt - b.dueAt);
  return (
    state.protocols.get(first?.protocolId) ??
    protocols.sort((a, b) => a.startDate.localeCompare(b.startDate))[0]
  );
}

/** The user's own dose of a peptide, as {amount, unit, part}, or null. Never a suggestion. */
export function usualDose(state, peptideId) {
  const protocol = currentProtocol(state, peptideId);
  if (protocol) return doseOf(protocol);
  const last = lastDose(state, peptideId);
  return last && { amount: last.amount, unit: last.unit, part: last.part };
}
