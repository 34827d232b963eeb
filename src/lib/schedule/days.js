import { writeTyped } from '../numbers/write';
import { daysBetween, instantOf, weekdayOf } from '../time/days';
import { listOf } from '../words';

export const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

const PATTERNS = {
  daily: { has: () => true, write: () => 'Daily' },
  weekly: {
    has: ({ weekdays }, day) => weekdays.includes(weekdayOf(day)),
    write: ({ weekdays }) => `Every ${listOf(WEEKDAYS.filter((_, day) => weekdays.includes(day)))}`,
  },
  cycling: {
    has: ({ cycleOnDays: on, cycleOffDays: off }, day, elapsed) => elapsed % (on + off) < on,
    write: ({ cycleOnDays, cycleOffDays }) =>
      `${writeTyped(cycleOnDays, 'days')} on, ${cycleOffDays} off`,
  },
  custom: {
    has: ({ everyNDays, customDates }, day, elapsed) =>
      everyNDays ? elapsed % everyNDays === 0 : customDates.includes(day),
    write: ({ everyNDays }) =>
      everyNDays ? `Every ${writeTyped(everyNDays, 'days')}` : 'On chosen dates',
  },
};

export function occursOn(protocol, day) {
  if (day < protocol.startDate || day > (protocol.endDate ?? day)) return false;
  return PATTERNS[protocol.scheduleType].has(protocol, day, daysBetween(protocol.startDate, day));
}

/** The reminders that a protocol's schedule gives on a day, without ids. */
export const slotsOn = (protocol, date) =>
  (occursOn(protocol, date) ? protocol.times : []).map((time) => ({
    protocolId: protocol.id,
    date,
    time,
    dueAt: instantOf(date, time),
    status: 'pending',
  }));

export const writeSchedule = (protocol) =>
  `${PATTERNS[protocol.scheduleType].write(protocol)} at ${listOf(protocol.times)}`;
