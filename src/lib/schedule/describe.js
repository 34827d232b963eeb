import { writeNamedDose } from '../draw/describe-dose';
import { writeTyped } from '../numbers/write';
import { DAY, HOUR, MINUTE } from '../time/days';
import { writeNearDay, writeTimeAt } from '../time/write';
import { dueTimeOf } from './days';
import { doseFor, nameOf } from './protocols';

/** "yesterday at 08:00". */
export const writeDue = (reminder, now) =>
  `${writeNearDay(reminder.date, now)} at ${dueTimeOf(reminder)}`;

export const describeSnooze = ({ until }) => `You will be reminded at ${writeTimeAt(until)}`;

/** A length of time in round words: "90 minutes", "13 hours" or "7 days". */
export function writeSpan(span) {
  if (span < MINUTE) return 'less than a minute';
  if (span < 2 * HOUR && span !== HOUR) return writeTyped(Math.floor(span / MINUTE), 'minutes');
  if (span < 2 * DAY) return writeTyped(Math.round(span / HOUR), 'hours');
  return writeTyped(Math.round(span / DAY), 'days');
}

/** "BPC-157 · 250 mcg", or null where the dose is not known. */
export function writeReminderDose(state, reminder) {
  const dose = doseFor(state, reminder);
  return dose && writeNamedDose(dose, state.peptides.get(dose.peptideId));
}

/** A reminder goes by its protocol's name, unless it was for a peptide that this no longer has. */
export function nameReminder(state, reminder) {
  const protocol = state.protocols.get(reminder.protocolId);
  const { peptideId } = state.doseLogs.get(reminder.doseLogId) ?? doseFor(state, reminder) ?? {};
  if (protocol && (peptideId ?? protocol.peptideId) === protocol.peptideId)
    return nameOf(state, protocol);
  return state.peptides.get(peptideId)?.name ?? 'Deleted protocol';
}
