import { lazy, mixed, object } from 'yup';
import { stockUnit, valueIn } from '../../draw/amounts';
import { fail, peptideIdInput, textInput } from '../../forms/inputs';
import { MAX_NOTE_LENGTH } from '../../limits';
import { exact, sum, toExactText } from '../../numbers/exact';
import { FIELDS } from '../../numbers/fields';
import { entryOf, filledEntry, readNumber } from '../../numbers/read';
import { writeTyped } from '../../numbers/write';
import { dayOf } from '../../time/days';
import { writeVialStrength } from '../describe';
import { firstConcentration } from '../opening';
import { defaultThreshold, wasOpened } from '../stock';
import { answersIn, contentsInputs, contentsValues, figuresOf, openingInput } from './opening';
import { PURCHASE_INPUTS, purchaseInput, purchaseValues } from './purchase';

/** The low-stock field, whose `entry` and `units` follow the label between mass and IU. */
export function lowStockField(values) {
  const { unit } = figuresOf(values);
  const { lowStock } = values;
  return {
    entry: stockUnit(lowStock.unit) === unit ? lowStock : { ...lowStock, unit },
    units: FIELDS.lowStock.units.filter((each) => stockUnit(each) === unit),
  };
}

function readLowStock(values) {
  const { unit, total } = figuresOf(values);
  const reading = readNumber(lowStockField(values).entry, FIELDS.lowStock);
  if (!reading.value) return { value: null, error: reading.status !== 'empty' && reading.message };
  const value = valueIn(reading, unit);
  if (!value) return { error: `The vial is labelled in ${unit}, and this is in ${reading.unit}.` };
  const isOver = total && value.gt(total);
  return { value, error: isOver && `That is more than the vial’s ${writeTyped(total, unit)}.` };
}

const lowStockInput = mixed().test((entry, context) => {
  const { error } = readLowStock(context.parent);
  return !error || fail(context, error);
});

export const vialSchema = lazy((values) =>
  object({
    ...contentsInputs(values),
    ...PURCHASE_INPUTS,
    peptideId: peptideIdInput,
    lowStock: lowStockInput,
    note: textInput('The note', MAX_NOTE_LENGTH),
  }),
);

/** The values for editing a vial, or with none for adding one that starts as `start` says. */
export function vialValues(vial, now, start) {
  const isDefault = !vial || defaultThreshold(vial.total).equals(exact(vial.lowStockThreshold));
  return {
    ...contentsValues(vial, vial?.reconstitutedAt ?? dayOf(Math.min(vial?.createdAt ?? now, now))),
    ...purchaseValues(vial),
    peptideId: vial?.peptideId ?? null,
    lowStock: entryOf(isDefault ? null : vial.lowStockThreshold, vial?.unit ?? 'mg'),
    note: vial?.note ?? '',
    isOpen: Boolean(vial) && wasOpened(vial),
    ...start,
  };
}

/** A restored concentration may be rounded. It stays so until the amount or the diluent changes. */
const isMixedAsBefore = (vial, { unit, total, diluentMl, statedUnit }) =>
  Boolean(vial?.concentration) &&
  !vial.statedUnit &&
  !statedUnit &&
  [unit, toExactText(total), toExactText(diluentMl)].join() ===
    [vial.unit, vial.total, vial.diluentMl].join();

/** The input for adding a vial, or for editing this one. */
export function vialInput(values, vial) {
  const figures = figuresOf(values);
  const opening = values.isOpen ? openingInput(values) : undefined;
  if (opening && isMixedAsBefore(vial, figures)) opening.concentration = firstConcentration(vial);
  return {
    ...figures,
    ...purchaseInput(values),
    vialId: vial?.id,
    peptideId: values.peptideId,
    lowStockThreshold: readLowStock(values).value,
    iuPerMg: values.iuPerMg.value,
    deadSpaceMl: values.deadSpace.value,
    syringeId: values.syringeId,
    note: values.note,
    opening,
    answers: answersIn(values),
  };
}

/**
 * The amount once another peptide is picked. A blend's vial counts its parts together, so that is
 * filled in, and goes again with the blend. What the user typed stays.
 */
export function amountFor(peptide, amount) {
  if (amount.text && !amount.isFilledIn) return amount;
  if (peptide?.parts.length) return filledEntry(sum(peptide.parts.map((p) => p.amount)), 'mg');
  return entryOf(null, amount.unit);
}

/** What the form's figures leave out for a vial that has been topped up; null for any other. */
export function describeTopUps(vial) {
  if (!vial?.topUps.length || !vial.concentration) return null;
  const added = writeTyped(sum(vial.topUps.map(({ addedMl }) => addedMl)), 'mL');
  return `This vial was topped up with ${added}, and is now ${writeVialStrength(vial)}. Give only its first mix here: the top-up is added to that.`;
}
