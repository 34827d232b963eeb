/*
 * A protocol is a list of phases, and every change to its dose or schedule adds one. Only the last
 * phase gives new reminders. A reminder holds the number of its phase, so it keeps the dose that it
 * was due for whatever happens to the protocol or the clock afterwards.
 */

const WITHOUT_DOSE = ['missed', 'skipped'];

export const currentPhase = ({ phases }) => phases.at(-1);

export const currentPhaseNumber = ({ phases }) => phases.length - 1;

export const activeProtocols = ({ protocols }, peptideId) =>
  protocols
    .all()
    .filter((each) => each.status === 'active' && (!peptideId || each.peptideId === peptideId));

/** Whether the user has neither paused nor ended it. It may still have passed its last day. */
export const isRunning = ({ status, pausedAt, ranOut }) =>
  status === 'active' || (ranOut && !pausedAt);

/** The index of the step that a day falls in. */
export const stepOn = ({ steps }, day) =>
  Math.max(
    0,
    steps.findLastIndex(({ from }) => from <= day),
  );

const doseOfStep = ({ peptideId }, { part = null }, { amount, unit }) => ({
  peptideId,
  amount,
  unit,
  part,
});

/** A protocol's dose on a day, as {peptideId, amount, unit, part}. */
export const doseOn = (protocol, day, phase = currentPhase(protocol)) =>
  doseOfStep(protocol, phase, phase.steps[stepOn(phase, day)]);

/** The dose of each step of a protocol as it now stands. */
export const plannedDoses = (protocol) =>
  currentPhase(protocol).steps.map((step) => doseOfStep(protocol, currentPhase(protocol), step));

// Undoing an edit takes its phase away, even from a reminder that was answered meanwhile.
export const phaseOf = (protocol, reminder) =>
  protocol.phases[reminder.phase] ?? currentPhase(protocol);

/**
 * The dose that a reminder is for. It holds that itself once its protocol is deleted or has another
 * peptide. Null where version 1 deleted the protocol or changed its dose, and kept no record.
 */
export function doseFor({ protocols }, reminder) {
  const { peptideId, amount, unit, part } = reminder;
  if (peptideId) return { peptideId, amount, unit, part };
  const protocol = protocols.get(reminder.protocolId);
  if (
    !protocol ||
    (reminder.dueAt < protocol.doseChangedAt && WITHOUT_DOSE.includes(reminder.status))
  )
    return null;
  return doseOn(protocol, reminder.date, phaseOf(protocol, reminder));
}

/** A backup may leave a protocol unnamed. */
export const nameOf = ({ peptides }, { name, peptideId }) => name || peptides.get(peptideId).name;
