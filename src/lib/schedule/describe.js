import { writeNamedDose } from '../doses/describe';
import { writeFullDay, writeNearDay } from '../time/write';
import { factLine } from '../words';
import { nextDose } from './agenda';
import { dueTimeOf, writeSchedule } from './days';
import { doseOf } from './protocols';

/** "yesterday at 08:00". */
export const writeDue = (reminder, now) =>
  `${writeNearDay(reminder.date, now)} at ${dueTimeOf(reminder)}`;

export const writeProtocolDose = ({ peptides }, protocol) =>
  writeNamedDose(doseOf(protocol), peptides.get(protocol.peptideId));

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
