import { writeTyped } from '../numbers/write';
import { daysBetween, weekdayOf } from '../time/days';
import { weekdaysInOrder } from '../time/habits';
import { writeTime } from '../time/write';
import { listOf } from '../words';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** The week in the order that the device shows it. A weekday's `value` counts from Sunday. */
export const weekdayOptions = () =>
  weekdaysInOrder().map((value) => ({ value, label: WEEKDAY_NAMES[value] }));

const placeInCycle = ({ countFrom }, day, length) =>
  ((daysBetween(countFrom, day) % length) + length) % length;

const stepsBetween = (values, distance) =>
  values.slice(1).map((value, index) => distance(values[index], value));

/*
 * The kinds of schedule. Each has the `fields` of a phase that it reads, says whether it `has` a
 * day, and lists the `dayGaps` that occur from one of its days to the next.
 */
const PATTERNS = {
  daily: { fields: [], has: () => true, dayGaps: () => [1], write: () => 'Daily' },
  weekly: {
    fields: ['weekdays'],
    has: ({ weekdays }, day) => weekdays.includes(weekdayOf(day)),
    dayGaps: ({ weekdays }) => stepsBetween([...weekdays, weekdays[0] + 7], (a, b) => b - a),
    write: ({ weekdays }) => {
      const chosen = weekdayOptions().filter(({ value }) => weekdays.includes(value));
      return `Every ${listOf(chosen.map(({ label }) => label)) ?? 'week'}`;
    },
  },
  cycling: {
    fields: ['cycleOnDays', 'cycleOffDays'],
    has: (phase, day) =>
      placeInCycle(phase, day, phase.cycleOnDays + phase.cycleOffDays) < phase.cycleOnDays,
    dayGaps: ({ cycleOnDays: on, cycleOffDays: off }) => (on > 1 ? [1, off + 1] : [off + 1]),
    write: ({ cycleOnDays, cycleOffDays }) =>
      `${writeTyped(cycleOnDays, 'days')} on, ${cycleOffDays} off`,
  },
  interval: {
    fields: ['everyNDays'],
    has: (phase, day) => placeInCycle(phase, day, phase.everyNDays) === 0,
    dayGaps: ({ everyNDays }) => [everyNDays],
    write: ({ everyNDays }) => `Every ${writeTyped(everyNDays, 'days')}`,
  },
  dates: {
    fields: ['customDates'],
    has: ({ customDates }, day) => customDates.includes(day),
    dayGaps: ({ customDates }) => stepsBetween(customDates, daysBetween),
    write: ({ customDates }) => `On ${writeTyped(customDates.length, 'chosen dates')}`,
  },
};

export function kindOf({ scheduleType, everyNDays }) {
  if (scheduleType !== 'custom') return scheduleType;
  return everyNDays ? 'interval' : 'dates';
}

export const patternOf = (schedule) => PATTERNS[kindOf(schedule)];

const inOrder = (values) => [...new Set(values ?? [])].sort();

/** A schedule's type, its times and the fields that its type reads, with every list in order. */
export function scheduleOf({ scheduleType = 'daily', ...source }) {
  const all = {
    cycleOnDays: source.cycleOnDays ?? 0,
    cycleOffDays: source.cycleOffDays ?? 0,
    everyNDays: source.everyNDays,
    weekdays: inOrder(source.weekdays),
    customDates: inOrder(source.customDates),
  };
  const { fields } = patternOf({ ...all, scheduleType });
  return {
    scheduleType,
    times: inOrder(source.times),
    ...Object.fromEntries(fields.map((name) => [name, all[name]])),
  };
}

export const writeSchedule = (schedule) =>
  `${patternOf(schedule).write(schedule)} at ${listOf(schedule.times.map(writeTime))}`;
