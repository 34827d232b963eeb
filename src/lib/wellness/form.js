import { object } from 'yup';
import { dayInput, numberInput, textInput } from '../forms/inputs';
import { MAX_NAME_LENGTH } from '../limits';
import { FUTURE_DATE, SLEEP, WEIGHT } from './fields';

const pastDay = dayInput('Date').test(
  'past',
  FUTURE_DATE,
  (date, { options }) => date <= options.context.today,
);

// The context of both is {today}.
export const checkInSchema = object({
  date: pastDay,
  weight: numberInput(WEIGHT, { optional: true }),
  sleep: numberInput(SLEEP, { optional: true }),
});
export const moveSchema = object({ date: pastDay });

export const ownTagSchema = object({
  tag: textInput('The symptom', MAX_NAME_LENGTH).required('Name the symptom.'),
});
