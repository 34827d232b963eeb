import { array, lazy, mixed, object } from 'yup';
import { doseEntry } from '../doses/form';
import { dayInput, fail, numberInput, peptideIdInput, textInput, timeInput } from '../forms/inputs';
import { MAX_NAME_LENGTH } from '../limits';
import { toExactText } from '../numbers/exact';
import { FIELDS } from '../numbers/fields';
import { entryOf } from '../numbers/read';
import { dayOf, isDay } from '../time/days';
import { tidyTime } from '../time/typed';
import { writeFullDay } from '../time/write';
import { doseOf } from '../schedule/protocols';

export const MAX_TIMES = 12;

const days = (label) => ({ label, whole: true, range: [1, 365] });
export const SCHEDULE_FIELDS = {
  cycleOnDays: days('Days on'),
  cycleOffDays: days('Days off'),
  everyNDays: days('Days between doses'),
};

const baseSchema = object({
  name: textInput('The name', MAX_NAME_LENGTH),
  peptideId: peptideIdInput,
  dose: numberInput(FIELDS.dose),
  times: array(object({ time: timeInput('The time').transform(tidyTime) })),
  startDate: dayInput('The start'),
  endDate: dayInput('The end', { optional: true }).test(
    'order',
    'The end is before the start.',
    (end, { parent }) => !end || end >= parent.startDate,
  ),
});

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

const kindOf = ({ scheduleType, customBy }) =>
  scheduleType === 'custom' ? customBy : scheduleType;

export const protocolSchema = lazy((values) => baseSchema.shape(PARAMETERS[kindOf(values)]));

export const protocolValues = ({ settings, peptides }, protocol, now) => ({
  ...doseEntry(protocol && doseOf(protocol)),
  // A name that only repeats the peptide's stays blank, so that it follows a change of peptide.
  name: !protocol || protocol.name === peptides.get(protocol.peptideId).name ? '' : protocol.name,
  peptideId: protocol?.peptideId ?? null,
  scheduleType: protocol?.scheduleType ?? 'daily',
  customBy: protocol?.customDates.length ? 'dates' : 'interval',
  weekdays: protocol?.weekdays ?? [],
  customDates: { added: protocol?.customDates ?? [], picked: '' },
  ...Object.fromEntries(
    Object.keys(SCHEDULE_FIELDS).map((name) => [name, entryOf(protocol?.[name] || null)]),
  ),
  times: (protocol?.times ?? [settings.usualTime]).map((time) => ({ time })),
  startDate: protocol?.startDate ?? dayOf(now),
  endDate: protocol?.endDate ?? '',
});

export function protocolInput(values) {
  const { name, peptideId, dose, part, scheduleType, startDate, endDate } = values;
  const parameters = Object.keys(PARAMETERS[kindOf(values)]).map((key) => [
    key,
    key in SCHEDULE_FIELDS ? values[key].value.valueOf() : values[key],
  ]);
  return {
    name,
    peptideId,
    part,
    scheduleType,
    startDate,
    dose: toExactText(dose.value),
    unit: dose.unit,
    endDate: endDate || null,
    times: [...new Set(values.times.map(({ time }) => time))].sort(),
    ...Object.fromEntries(parameters),
  };
}
