import { writeDose } from '../doses/describe';
import { writeFullDay, writeNearDay } from '../time/write';
import { factLine } from '../words';
import { doseOf, nextDose } from './agenda';
import { dueTimeOf, writeSchedule } from './days';

/** "yesterday at 08:00". */
export const writeDue = (reminder, now) =>
  `${writeNearDay(reminder.date, now)} at ${dueTimeOf(reminder)}`;

/** "BPC-157 · 250 mcg". */
export function writeProtocolDose({ peptides }, protocol) {
  const peptide = peptides.get(protocol.peptideId);
  return factLine(peptide.name, writeDose(doseOf(protocol), peptide));
}

export const writeScheduleAndDates = (protocol) =>
  factLine(
    writeSchedule(protocol),
    `from ${writeFullDay(protocol.startDate)}`,
    protocol.endDate && `to ${writeFullDay(protocol.endDate)}`,
  );

/** What comes next in a protocol that is active. */
export function writeNext(state, protocol, now) {
  if (protocol.status !== 'active') return null;
  const next = nextDose(state, [protocol]);
  return next ? `Next: ${writeDue(next, now)}` : 'No doses left on this schedule';
}
