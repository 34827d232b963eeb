import { writeNamedDose } from '../draw/describe-dose';
import { writeFullDay, writeNearDay } from '../time/write';
import { factLine } from '../words';
import { nextDose } from './agenda';
import { dueTimeOf, writeSchedule } from './days';
import { doseOf, nameOf } from './protocols';

/** "yesterday at 08:00". */
export const writeDue = (reminder, now) =>
  `${writeNearDay(reminder.date, now)} at ${dueTimeOf(reminder)}`;

export const writeProtocolDose = ({ peptides }, protocol) =>
  writeNamedDose(doseOf(protocol), peptides.get(protocol.peptideId));

/** A reminder goes by its protocol's name, unless its dose was of a peptide that this no longer has. */
export function nameReminder(state, { protocolId, doseLogId }) {
  const protocol = state.protocols.get(protocolId);
  const log = state.doseLogs.get(doseLogId);
  if (log && log.peptideId !== protocol?.peptideId) return state.peptides.get(log.peptideId).name;
  return protocol ? nameOf(state, protocol) : 'Deleted protocol';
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
