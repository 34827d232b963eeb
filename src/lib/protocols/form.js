import { array, lazy, object } from 'yup';
import { readDose } from '../draw/dose-entry';
import { doseInput } from '../draw/inputs';
import { dayInput, numberInput, peptideIdInput, textInput } from '../forms/inputs';
import { MAX_NAME_LENGTH } from '../limits';
import { toExactText } from '../numbers/exact';
import { scheduleInput, scheduleShape } from './schedule-form';

/* The protocol editor's checks. Their context is the `source` that the doses are drawn with. */

export const MAX_STEPS = 24;

const weeks = (label) => ({ label, whole: true, range: [1, 52] });
export const COURSE_FIELDS = { weeksOn: weeks('Weeks on'), weeksOff: weeks('Weeks off') };
export const STEP_LENGTH = {
  label: 'Step length',
  units: ['weeks', 'days'],
  whole: true,
  range: [1, 999],
};

const aDose = (label) => doseInput(({ options }) => options.context.source, { label });

const baseSchema = object({
  name: textInput('The name', MAX_NAME_LENGTH),
  peptideId: peptideIdInput,
  dose: aDose('Dose'),
  // Each holds a later step's dose, and the length of the step before it.
  laterSteps: array(object({ after: numberInput(STEP_LENGTH), dose: aDose('Step dose') })),
  startDate: dayInput('The start'),
  endDate: dayInput('The end', { optional: true }).test(
    'order',
    'The end is before the start.',
    (end, { parent }) => !end || end >= parent.startDate,
  ),
}).test('one-meaning', (values, context) => {
  const parts = new Set(dosesIn(values, context.options.context.source).map((dose) => dose?.part));
  parts.delete(undefined);
  const message = 'Units and mL are of the whole blend. Give every step in the same way.';
  return parts.size < 2 || context.createError({ path: 'dose', message });
});

const COURSE_WEEKS = { none: [], once: ['weeksOn'], repeating: ['weeksOn', 'weeksOff'] };

export const courseWeeksOf = (values) => COURSE_WEEKS[values.course];

export const protocolSchema = lazy((values) =>
  baseSchema.shape({
    ...scheduleShape(values),
    ...Object.fromEntries(
      courseWeeksOf(values).map((name) => [name, numberInput(COURSE_FIELDS[name])]),
    ),
  }),
);

/** The dose of each step in the form, or null where it cannot be read. */
export const dosesIn = ({ dose, part, laterSteps }, source) =>
  [dose, ...laterSteps.map((step) => step.dose)].map(
    (entry) => readDose(entry, { ...source, part }).dose,
  );

const daysIn = ({ value, unit }) => value.valueOf() * (unit === 'weeks' ? 7 : 1);

/** What `saveProtocol` takes, from checked values. */
export function protocolInput(values, source) {
  const { name, peptideId, startDate, endDate, sharesWith } = values;
  const doses = dosesIn(values, source);
  const [first, ...later] = doses.map(({ amount, unit }) => ({ dose: toExactText(amount), unit }));
  const course = courseWeeksOf(values).map((key) => [key, values[key].value.valueOf()]);
  return {
    name,
    peptideId,
    ...first,
    part: doses[0].part,
    laterSteps: later.map((step, index) => ({
      ...step,
      afterDays: daysIn(values.laterSteps[index].after),
    })),
    ...scheduleInput(values),
    course: course.length ? Object.fromEntries(course) : null,
    startDate,
    endDate: endDate || null,
    sharesWith,
  };
}
