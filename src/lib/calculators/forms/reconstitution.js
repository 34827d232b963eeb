import { stockUnit, valueIn } from '../../draw/amounts';
import { BLEND_PARTS } from '../../limits';
import { sum } from '../../numbers/exact';
import { FIELDS } from '../../numbers/fields';
import { concentrationOf } from '../../draw/concentration';
import { planDraw } from '../../draw/plan';
import { canHold } from '../vial-match';
import { mixingSteps } from '../working';
import { drawAnswer } from './answer';
import {
  askForIuPerMg,
  blank,
  formReader,
  givenDose,
  NO_EXTRAS,
  readExtras,
  unitsOf,
} from './reader';

export const BLANK_PART = { name: '', amount: blank('mg') };

export const BLANK_RECONSTITUTION = {
  vialId: null,
  vialAmount: blank('mg'),
  diluent: blank('mL'),
  dose: blank('mcg'),
  label: blank('mg/mL'),
  parts: null,
  dosePart: null,
  ...NO_EXTRAS,
};

const partName = ({ name }, index) => name.trim() || `Part ${index + 1}`;

export const partField = (index) => ({ ...FIELDS.partAmount, label: `Part ${index + 1} amount` });

/** The powder: one labelled amount, or the parts of a blend. `total` is null until all are read. */
export function readContents(reader, form) {
  const contents = form.parts?.map((part, index) =>
    reader.needed(part.amount, partField(index)),
  ) ?? [reader.needed(form.vialAmount, FIELDS.vialAmount)];
  const unit = stockUnit(contents[0].unit);
  const amounts = contents.map((reading) => valueIn(reading, unit));
  return {
    contents,
    unit,
    total: amounts.every(Boolean) ? sum(amounts) : null,
    parts: form.parts?.map((part, index) => ({
      name: partName(part, index),
      amount: amounts[index],
    })),
  };
}

/**
 * Answers the reconstitution form: a `mix` once the vial is described, and a `plan` once there is
 * a dose too. `powder` is what the diluent finder needs, and is known before any diluent is. While
 * the form states the labelled amount of the saved `vialMix`, what is left in that vial counts.
 */
export function solveReconstitution(form, syringe, vialMix = null) {
  const reader = formReader();
  const { contents, unit, total, parts = null } = readContents(reader, form);
  const label = reader.optional(form.label, FIELDS.labelConcentration);
  const diluent = (label.value ? reader.optional : reader.needed)(form.diluent, FIELDS.diluent);
  const { price, ...extras } = readExtras(reader, form);
  const labelConcentration = valueIn(label, unit, extras.iuPerMg);
  const labelNeedsIu = Boolean(label.value && !labelConcentration);
  const hasMix = reader.isComplete() && !labelNeedsIu;

  const dose = reader.needed(form.dose, FIELDS.dose);
  const needsIuPerMg = askForIuPerMg(reader, form, unitsOf(...contents, label, dose));
  const powder = { unit, total, parts, ...extras };
  const answer = { missing: reader.missing, wrong: reader.wrong, needsIuPerMg, powder };
  if (!hasMix) return answer;

  const diluentMl = diluent.value;
  const concentration = concentrationOf({ total, diluentMl, labelConcentration });
  const left = vialMix && canHold(vialMix, powder) ? vialMix.left : null;
  const mix = { ...powder, concentration, left, isStated: Boolean(labelConcentration) };
  const plan = dose.value && planDraw({ dose: givenDose(dose, form, mix), mix, syringe });
  return {
    ...answer,
    mix,
    diluentMl,
    price,
    byFormula: labelConcentration && concentrationOf({ total, diluentMl }),
    ...drawAnswer(
      plan,
      price,
      mixingSteps({ contents, diluent, label: label.value && label, mix }),
    ),
  };
}

// A dose of one part is cleared along with that part, or it would come to mean the whole.
export const withParts = (form, parts) =>
  form.dosePart === null || parts?.[form.dosePart]
    ? { parts }
    : { parts, dosePart: null, dose: blank(form.dose.unit) };

export const withoutLastPart = (form) => withParts(form, form.parts.slice(0, -1));

export const toggleBlend = (form) =>
  form.parts
    ? { ...withParts(form, null), shelvedParts: form.parts }
    : { parts: form.shelvedParts ?? Array(BLEND_PARTS.least).fill(BLANK_PART) };

const MIX_FIELDS = ['vialAmount', 'parts', 'diluent'];

/** The form with these changes. A saved vial's label must not overrule a mix that is typed anew. */
export function changedMix(form, changes) {
  const dropsLabel = form.label.isFilledIn && MIX_FIELDS.some((name) => name in changes);
  return { ...form, ...(dropsLabel && { label: blank(form.label.unit) }), ...changes };
}
