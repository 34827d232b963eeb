import { mixed, string } from 'yup';
import { readNumber } from '../numbers/read';
import { writeTyped } from '../numbers/write';
import { isDay, isTime } from '../time/days';

// As a function, a message is not searched for yup's ${…} placeholders, which a user could type.
export const fail = (context, message) => context.createError({ message: () => message });

/** A number field's {text, unit}, which comes out as its reading. */
export const numberInput = (field, { optional } = {}) =>
  mixed()
    .transform((entry) => ('text' in entry ? readNumber(entry, field) : entry))
    .test(
      ({ status, message }, context) =>
        status === 'ok' || (optional && status === 'empty') || fail(context, message),
    );

export const textInput = (label, limit) =>
  string()
    .trim()
    .max(limit, `${label} is over ${writeTyped(limit)} characters long.`);

export const peptideIdInput = string().nullable().required('Choose a peptide.');

export const dayInput = (label, { optional } = {}) =>
  string().test('day', `${label} needs a full date.`, (day) => (optional && !day) || isDay(day));

export const timeInput = (label) =>
  string().test('time', `${label} must be from 00:00 to 23:59.`, isTime);
