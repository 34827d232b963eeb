import { stockUnit, valueIn } from '../../draw/amounts';
import { concentrationOf } from '../../draw/concentration';
import { doubtAboutLabel, labelValues, readLabel } from '../../draw/label';
import { planDraw } from '../../draw/plan';
import { BLEND_PARTS } from '../../limits';
import { sum } from '../../numbers/exact';
import { FIELDS } from '../../numbers/fields';
import { blank } from '../../numbers/read';
import { canHold } from '../vial-match';
import { liquidSteps, mixingSteps } from '../working';
import { drawAnswer } from './answer';
import {
  askForIuPerMg,
  formReader,
  NO_EXTRAS,
  readDoseOrDraw,
  readExtras,
  readStrength,
  unitsOf,
} from './reader';

export const BLANK_PART = { name: '', amount: blank('mg') };

export const BLANK_RECONSTITUTION = {
  ...labelValues(),
  vialId: null,
  dose: blank('mcg'),
  parts: null,
  dosePart: null,
  ...NO_EXTRAS,
};

const partName = ({ name }, index) => name.trim() || `Part ${index + 1}`;

export const partField = (index) => ({ ...FIELDS.partAmount, label: `Part ${index + 1} amount` });

/**
 * Reads the powder: one labelled amount, or the parts of a blend. `amount` is their total as one
 * reading, whose value is null until all are read.
 */
export function readPowder(reader, form) {
  if (!form.parts) {
    const amount = reader.needed(form.amount, FIELDS.vialAmount);
    return { contents: [amount], amount, parts: null };
  }
  const contents = form.parts.map((part, index) => reader.needed(part.amount, partField(index)));
  const parts = contents.map((reading, index) => ({
    name: partName(form.parts[index], index),
    amount: valueIn(reading, stockUnit(reading.unit)),
    unit: reading.unit,
  }));
  const amounts = parts.map(({ amount }) => amount);
  const value = amounts.every(Boolean) ? sum(amounts) : null;
  return { contents, amount: { value, unit: 'mg' }, parts };
}

function readMixing(reader, form, iuPerMg) {
  const { contents, amount, parts } = readPowder(reader, form);
  const label = reader.optional(form.labelConcentration, FIELDS.labelConcentration);
  const diluent = (label.value ? reader.optional : reader.needed)(form.diluent, FIELDS.diluent);
  return {
    figures: { ...readLabel({ ...form, amount }, iuPerMg), parts },
    units: unitsOf(...contents, label),
    stepsTo: (mix) => mixingSteps({ contents, diluent, label: label.value && label, mix }),
  };
}

function readLiquid(reader, form) {
  const strength = readStrength(reader, form);
  reader.optional(form.liquid, FIELDS.liquid);
  return {
    figures: { ...readLabel(form), parts: null },
    units: unitsOf(strength),
    stepsTo: liquidSteps,
  };
}

/**
 * Answers the reconstitution form: a `mix` once the vial is described, and a `plan` once there is
 * a dose too. `label` is as much of the mix as is typed so far. While the form states the labelled
 * amount of the saved `vialMix`, what is left in that vial counts.
 */
export function solveReconstitution(form, syringe, vialMix = null) {
  const reader = formReader();
  const { price, ...extras } = readExtras(reader, form);
  const read = form.form === 'liquid' ? readLiquid : readMixing;
  const { figures, units, stepsTo } = read(reader, form, extras.iuPerMg);
  const doubt = doubtAboutLabel(form, figures);
  const hasMix = reader.isComplete() && figures.concentration && !doubt;

  const left = vialMix && canHold(vialMix, figures) ? vialMix.left : null;
  const label = { ...figures, ...extras, left, isStated: Boolean(figures.statedUnit) };
  const reading = readDoseOrDraw(reader, form, { mix: label, syringe });
  const needsIuPerMg = askForIuPerMg(reader, form, [...units, ...unitsOf(reading)]);
  const answer = { missing: reader.missing, wrong: reader.wrong, doubt, needsIuPerMg, label };
  if (!hasMix) return answer;

  const plan = reading.dose && planDraw({ dose: reading.dose, mix: label, syringe });
  return {
    ...answer,
    mix: label,
    isMixing: true,
    price,
    byFormula: label.isStated && concentrationOf(label),
    ...drawAnswer(plan, price, () => stepsTo(label)),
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
    : { form: 'powder', parts: form.shelvedParts ?? Array(BLEND_PARTS.least).fill(BLANK_PART) };

const POWDER_FIELDS = ['amount', 'parts', 'diluent'];

/**
 * The form with these changes. A saved vial's label must not overrule a mix that is typed anew, and
 * a liquid has no parts to type.
 */
export function changedMix(form, changes) {
  const { isFilledIn, unit } = form.labelConcentration;
  const dropsLabel = isFilledIn && POWDER_FIELDS.some((name) => name in changes);
  return {
    ...form,
    ...(dropsLabel && { labelConcentration: blank(unit) }),
    ...(changes.form === 'liquid' && form.parts && toggleBlend(form)),
    ...changes,
  };
}
