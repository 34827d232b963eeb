import { mixed } from 'yup';
import { fail, numberInput } from '../forms/inputs';
import { FIELDS } from '../numbers/fields';
import { readDose } from './dose-entry';

/** What a label must give, by the form of what is in the vial. */
export const LABEL_INPUTS = {
  powder: { amount: numberInput(FIELDS.vialAmount) },
  liquid: {
    strength: numberInput(FIELDS.strength),
    strengthPer: numberInput(FIELDS.strengthPer),
    liquid: numberInput(FIELDS.liquid),
  },
};

/**
 * A dose field's entry, which is checked and left as it is for `readDose`. `sourceOf` is given the
 * test's context, and answers with the {mix, syringe} that the dose is drawn with.
 */
export const doseInput = (sourceOf, { label = FIELDS.doseOrDraw.label } = {}) =>
  mixed().test((entry, context) => {
    const { dose, message } = readDose(entry, sourceOf(context), { ...FIELDS.doseOrDraw, label });
    return Boolean(dose) || fail(context, message);
  });
