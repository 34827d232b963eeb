import { boolean, lazy, object } from 'yup';
import { concentrationOf, writeConcentration } from '../draw/concentration';
import { convert, inStockUnit, stockUnit } from '../draw/amounts';
import { dayInput, fail, numberInput, peptideIdInput } from '../forms/inputs';
import { exact, sum } from '../numbers/exact';
import { FIELDS } from '../numbers/fields';
import { entryOf, readNumber } from '../numbers/read';
import { writeTyped } from '../numbers/write';
import { dayOf } from '../time/days';
import { writeVialStrength } from './describe';
import { defaultThreshold } from './stock';
import { entryOfUseBy, inputOfUseBy, savedUseBy } from './use-by';

// The schemas' context is {today, vial?}.
const optional = { optional: true };
const stockValue = (reading) => inStockUnit(reading).value;

const inVialUnit = (reading, context) => {
  const unit = stockUnit(context.parent.amount?.unit ?? context.options.context.vial.unit);
  const fits = !reading.value || stockUnit(reading.unit) === unit;
  return fits || fail(context, `The vial is labelled in ${unit}, and this is in ${reading.unit}.`);
};

const withinVial = (reading, context) => {
  const { amount } = context.parent;
  const total = amount ? stockValue(amount) : exact(context.options.context.vial.total);
  const fits = !reading.value || !total || stockValue(reading).lte(total);
  const most = total && writeTyped(total, stockUnit(reading.unit));
  return fits || fail(context, `That is more than the vial’s ${most}.`);
};

const hasStrength = (diluent, { parent, options }) =>
  Boolean(diluent.value || parent.labelConcentration.status !== 'empty') ||
  (options.context.vial?.state ?? 'on_hand') !== 'on_hand';

const MIX_INPUTS = {
  diluent: numberInput(FIELDS.diluent, optional).test(
    'strength',
    'Enter the diluent, or the concentration on the label.',
    hasStrength,
  ),
  labelConcentration: numberInput(FIELDS.labelConcentration, optional).test(inVialUnit),
  mixedOn: dayInput('The date').test(
    'past',
    'That date is in the future.',
    (day, { options }) => day <= options.context.today,
  ),
  useBy: inputOfUseBy(({ mixedOn }) => mixedOn),
};

const RESTOCK_INPUTS = {
  count: numberInput(FIELDS.vialCount),
  printedExpiry: dayInput('The expiry', optional),
};

const sealedSchema = object({
  ...RESTOCK_INPUTS,
  peptideId: peptideIdInput,
  amount: numberInput(FIELDS.vialAmount),
  lowStock: numberInput(FIELDS.lowStock, optional).test(inVialUnit).test(withinVial),
  iuPerMg: numberInput(FIELDS.iuPerMg, optional),
  inUse: boolean(),
});

const inUseSchema = sealedSchema.shape({
  ...MIX_INPUTS,
  deadSpace: numberInput(FIELDS.deadSpace, optional),
});

export const vialSchema = lazy(({ inUse }) => (inUse ? inUseSchema : sealedSchema));
export const startSchema = object(MIX_INPUTS);
export const restockSchema = object(RESTOCK_INPUTS);
export const correctionSchema = object({
  left: numberInput(FIELDS.amountLeft).test(inVialUnit).test(withinVial),
});

export const restockValues = () => ({ count: entryOf(1), printedExpiry: '' });

export const restockInput = ({ count, printedExpiry }) => ({
  count: count.value.valueOf(),
  printedExpiry: printedExpiry || null,
});

export function mixValues(vial, now) {
  const { unit = 'mg', total, diluentMl, concentration } = vial ?? {};
  const original = vial?.topUps[0]?.from ?? concentration;
  const fromDiluent = original && concentrationOf({ total, diluentMl })?.equals(exact(original));
  return {
    diluent: entryOf(diluentMl, 'mL'),
    labelConcentration: entryOf(fromDiluent ? null : original, `${unit}/mL`),
    mixedOn: vial?.reconstitutedAt ?? dayOf(now),
    useBy: entryOfUseBy(vial),
  };
}

export function vialValues(vial, now) {
  const unit = vial?.unit ?? 'mg';
  const isDefault = !vial || defaultThreshold(vial.total).equals(exact(vial.lowStockThreshold));
  return {
    ...restockValues(),
    ...mixValues(vial, now),
    peptideId: vial?.peptideId ?? null,
    amount: entryOf(vial?.total, unit),
    printedExpiry: vial?.printedExpiry ?? '',
    lowStock: entryOf(isDefault ? null : vial.lowStockThreshold, unit),
    iuPerMg: entryOf(vial?.iuPerMg),
    deadSpace: entryOf(vial?.deadSpaceMl, 'mL'),
    inUse: Boolean(vial?.concentration || vial?.reconstitutedAt || vial?.state === 'in_use'),
  };
}

const strengthOf = (total, diluent, labelConcentration) => ({
  diluentMl: diluent.value,
  concentration: concentrationOf({
    total,
    diluentMl: diluent.value,
    labelConcentration: stockValue(labelConcentration),
  }),
});

export const mixInput = ({ diluent, labelConcentration, mixedOn, useBy }, total) => ({
  ...strengthOf(total, diluent, labelConcentration),
  reconstitutedAt: mixedOn,
  ...savedUseBy(useBy, mixedOn),
});

/** The input for adding or editing a vial. */
export function vialInput(values) {
  const { value: total, unit } = inStockUnit(values.amount);
  const mix = values.inUse
    ? { ...mixInput(values, total), deadSpaceMl: values.deadSpace.value }
    : null;
  return {
    ...restockInput(values),
    peptideId: values.peptideId,
    unit,
    total,
    lowStockThreshold: stockValue(values.lowStock),
    iuPerMg: values.iuPerMg.value,
    mix,
  };
}

export const correctionInput = ({ left }, vial) => ({
  left: convert(left.value, left.unit, vial.unit),
});

/** The concentration that a form's entries give so far, in words; null until they give one. */
export function previewStrength({ amount, diluent, labelConcentration }) {
  const total = readNumber(amount, FIELDS.vialAmount);
  const label = readNumber(labelConcentration, FIELDS.labelConcentration);
  if (!label.value && label.status !== 'empty') return null;
  const { concentration } = strengthOf(
    stockValue(total),
    readNumber(diluent, FIELDS.diluent),
    label,
  );
  if (!concentration) return null;
  const written = writeConcentration(concentration, stockUnit((label.value ? label : total).unit));
  return label.value ? `${written}, as the label says` : written;
}

/** A blend's vial counts the whole, so its amount is that of its parts together. */
export const blendAmount = ({ parts }) =>
  parts.length ? entryOf(sum(parts.map((part) => part.amount)), 'mg') : null;

/** What the form's figures leave out for a vial that has been topped up; null for any other. */
export function writeTopUpNote(vial) {
  if (!vial?.topUps.length || !vial.concentration) return null;
  const added = writeTyped(sum(vial.topUps.map(({ addedMl }) => addedMl)), 'mL');
  return `This vial was topped up with ${added}, and is now ${writeVialStrength(vial)}. Give only its first mix here: the top-up is added to that.`;
}
