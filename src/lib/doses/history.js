import { activeProtocols, doseOf } from '../schedule/agenda';

export const lastDose = (state, peptideId) => state.doseLogs.latest('peptideId', peptideId);

/** The user's own dose of a peptide, as {amount, unit, part}, or null. Never a suggestion. */
export function usualDose(state, peptideId) {
  const protocol = activeProtocols(state).find((each) => each.peptideId === peptideId);
  if (protocol) return doseOf(protocol);
  const last = lastDose(state, peptideId);
  return last && { amount: last.amount, unit: last.unit, part: last.part };
}
