import { array, mixed, object } from 'yup';
import { fail, numberInput, timeInput } from '../forms/inputs';
import { entryOf } from '../numbers/read';
import { isDay } from '../time/days';
import { tidyTime } from '../time/typed';
import { writeFullDay, writeTime } from '../time/write';

/* The part of a form that says on which days and at which times. */

export const MAX_TIMES = 12;

const days = (label) => ({ label, whole: true, range: [1, 365] });
export const SCHEDULE_FIELDS = {
  cycleOnDays: days('Days on'),
  cycleOffDays: days('Days off'),
  everyNDays: days('Days between doses'),
};

const countInput = (name) => ({ [name]: numberInput(SCHEDULE_FIELDS[name]) });

/** The dates that were added, and the one that is picked but not added yet. */
export const allDates = ({ added, picked }) =>
  [...new Set(isDay(picked) ? [...added, picked] : added)].sort();

const datesInput = mixed()
  .transform((dates) => (Array.isArray(dates) ? dates : allDates(dates)))
  .test((dates, context) => {
    const { startDate, endDate } = context.parent;
    const stray = (date, where) => fail(context, `${writeFullDay(date)} is ${where} date.`);
    if (!dates.length) return fail(context, 'Add at least one date.');
    if (dates[0] < startDate) return stray(dates[0], 'before the start');
    return !endDate || dates.at(-1) <= endDate || stray(dates.at(-1), 'after the end');
  });

const PARAMETERS = {
  daily: {},
  weekly: { weekdays: array().min(1, 'Choose at least one weekday.') },
  cycling: { ...countInput('cycleOnDays'), ...countInput('cycleOffDays') },
  interval: countInput('everyNDays'),
  dates: { customDates: datesInput },
};

const parametersOf = ({ scheduleType, customBy }) =>
  PARAMETERS[scheduleType === 'custom' ? customBy : scheduleType];

/** The schema's fields for the kind of schedule that these values have chosen. */
export const scheduleShape = (values) => ({
  times: array(object({ time: timeInput('The time').transform(tidyTime) })),
  ...parametersOf(values),
});

/** The values for a `schedule`, or with none for every day at the user's usual time. */
export const scheduleValues = ({ settings }, schedule = {}) => ({
  scheduleType: schedule.scheduleType ?? 'daily',
  customBy: schedule.customDates ? 'dates' : 'interval',
  weekdays: schedule.weekdays ?? [],
  customDates: { added: schedule.customDates ?? [], picked: '' },
  ...Object.fromEntries(
    Object.keys(SCHEDULE_FIELDS).map((name) => [name, entryOf(schedule[name] || null)]),
  ),
  times: (schedule.times ?? [settings.usualTime]).map((time) => ({ time: writeTime(time) })),
});

/** What `saveProtocol` takes of a schedule, from checked values. */
export function scheduleInput(values) {
  const parameters = Object.keys(parametersOf(values)).map((key) => [
    key,
    key in SCHEDULE_FIELDS ? values[key].value.valueOf() : values[key],
  ]);
  return {
    scheduleType: values.scheduleType,
    times: values.times.map(({ time }) => time),
    ...Object.fromEntries(parameters),
  };
}
