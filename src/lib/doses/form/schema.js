import { array, object } from 'yup';
import { doseInput } from '../../draw/inputs';
import { dayInput, numberInput, peptideIdInput, textInput, timeInput } from '../../forms/inputs';
import { MAX_NOTE_LENGTH } from '../../limits';
import { FIELDS } from '../../numbers/fields';
import { FUTURE_TIME } from '../describe';
import { takenAtOf } from './read';

// Its context is {now, sourceOf}. `sourceOf(key)` gives the mix and syringe that a dose is read with.
export const injectionSchema = object({
  doses: array(
    object({
      peptideId: peptideIdInput,
      dose: doseInput(({ parent, options }) => options.context.sourceOf(parent.key)),
      iuPerMg: numberInput(FIELDS.iuPerMg, { optional: true }),
    }),
  ),
  when: object({ day: dayInput('The date'), time: timeInput('The time') })
    .nullable()
    .test('past', FUTURE_TIME, (when, { options }) => takenAtOf(when) <= options.context.now),
  note: textInput('The note', MAX_NOTE_LENGTH),
});
