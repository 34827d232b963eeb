import { currentPhase } from '@/src/lib/schedule/protocols';

/* A stand-in for a lost blend has no parts, so a record of one part keeps that fact in words. */

const writePart = (part) => `part ${part + 1} of a blend`;

const doseWithoutPart = (dose) => ({
  ...dose,
  part: null,
  note: `The amount is of ${writePart(dose.part)}. ${dose.note}`.trim(),
});

// Its draws can no longer be worked out, so it stops until the user has seen to its dose.
function protocolWithoutPart(protocol) {
  const { part } = currentPhase(protocol);
  return {
    ...protocol,
    name: `${protocol.name} (dose of ${writePart(part)})`.trim(),
    phases: protocol.phases.map((phase) => ({ ...phase, part: null })),
    status: protocol.status === 'active' ? 'paused' : protocol.status,
    ranOut: false,
  };
}

const NO_DOSE = { peptideId: null, amount: null, unit: null, part: null };

/** The tables with no part of any peptide outside `knownIds`, and the protocols that were `halted`. */
export function withoutLostParts(tables, knownIds) {
  const isLost = ({ peptideId }, part) => part != null && !knownIds.has(peptideId);
  const halted = tables.protocols.filter((each) => isLost(each, currentPhase(each)?.part));
  return {
    ...tables,
    doseLogs: tables.doseLogs.map((each) =>
      isLost(each, each.part) ? doseWithoutPart(each) : each,
    ),
    protocols: tables.protocols.map((each) =>
      halted.includes(each) ? protocolWithoutPart(each) : each,
    ),
    reminders: tables.reminders.map((each) =>
      isLost(each, each.part) ? { ...each, ...NO_DOSE } : each,
    ),
    halted,
  };
}
