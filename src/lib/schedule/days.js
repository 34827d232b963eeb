import { writeTyped } from '../numbers/write';
import { addDays, daysBetween, instantOf, timeOf, weekdayOf } from '../time/days';
import { listOf } from '../words';

/** The week as it is shown, from Monday. A weekday's `value` counts from Sunday, which is 0. */
export const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].map((label, index) => ({
  label,
  value: (index + 1) % 7,
}));

const LONGEST_CYCLE_DAYS = 730;

const PATTERNS = {
  daily: { has: () => true, write: () => 'Daily' },
  weekly: {
    has: ({ weekdays }, day) => weekdays.includes(weekdayOf(day)),
    write: ({ weekdays }) => {
      const chosen = WEEKDAYS.filter(({ value }) => weekdays.includes(value));
      return `Every ${listOf(chosen.map(({ label }) => label)) ?? 'week'}`;
    },
  },
  cycling: {
    has: ({ cycleOnDays: on, cycleOffDays: off }, day, elapsed) => elapsed % (on + off) < on,
    write: ({ cycleOnDays, cycleOffDays }) =>
      `${writeTyped(cycleOnDays, 'days')} on, ${cycleOffDays} off`,
  },
  custom: {
    has: ({ everyNDays, customDates }, day, elapsed) =>
      everyNDays ? elapsed % everyNDays === 0 : customDates.includes(day),
    write: ({ everyNDays, customDates: { length } }) =>
      everyNDays
        ? `Every ${writeTyped(everyNDays, 'days')}`
        : `On ${writeTyped(length, 'chosen dates')}`,
  },
};

function occursOn(protocol, day) {
  if (day < protocol.startDate || day > (protocol.endDate ?? day)) return false;
  return PATTERNS[protocol.scheduleType].has(protocol, day, daysBetween(protocol.startDate, day));
}

/** The first day, from this one on, that a protocol falls on. Null if there is none. */
export function firstDayFrom(protocol, day) {
  const from = protocol.startDate > day ? protocol.startDate : day;
  for (let offset = 0; offset < LONGEST_CYCLE_DAYS; offset++) {
    const candidate = addDays(from, offset);
    if (candidate > (protocol.endDate ?? candidate)) return null;
    if (occursOn(protocol, candidate)) return candidate;
  }
  return protocol.customDates.find((date) => date >= from && occursOn(protocol, date)) ?? null;
}

/** A reminder's time as the clock shows it, which is later where a clock change skips it. */
export const dueTimeOf = ({ date, time }) => timeOf(instantOf(date, time));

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
