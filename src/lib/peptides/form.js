import { array, boolean, object } from 'yup';
import { inStockUnit } from '../draw/amounts';
import { numberInput, textInput } from '../forms/inputs';
import { MAX_NAME_LENGTH } from '../limits';
import { FIELDS } from '../numbers/fields';
import { entryOf } from '../numbers/read';

const nameInput = textInput('The name', MAX_NAME_LENGTH).required('A name is needed.');

export const peptideSchema = object({
  name: nameInput,
  halfLife: numberInput(FIELDS.halfLife, { optional: true }),
  isBlend: boolean(),
  parts: array().when('isBlend', {
    is: true,
    then: (parts) => parts.of(object({ name: nameInput, amount: numberInput(FIELDS.partAmount) })),
  }),
});

export const partValues = ({ name = '', amount = null } = {}) => ({
  name,
  amount: entryOf(amount, 'mg'),
});

export const peptideValues = ({ name, halfLifeHours, parts = [] }) => ({
  name,
  halfLife: entryOf(halfLifeHours, 'hours'),
  isBlend: parts.length > 0,
  parts: parts.length ? parts.map(partValues) : [partValues(), partValues()],
});

export const peptideInput = ({ name, halfLife, isBlend, parts }) => ({
  name,
  halfLifeHours: halfLife.value,
  parts: isBlend
    ? parts.map((part) => ({
        name: part.name,
        amount: inStockUnit(part.amount).value,
        unit: part.amount.unit,
      }))
    : [],
});
