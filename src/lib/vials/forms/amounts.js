import { mixed, object } from 'yup';
import { stockUnit, valueIn } from '../../draw/amounts';
import { readVolume } from '../../draw/dose-entry';
import { nameScale } from '../../draw/syringes';
import { fail } from '../../forms/inputs';
import { exact } from '../../numbers/exact';
import { FIELDS } from '../../numbers/fields';
import { writeDerived, writeTyped } from '../../numbers/write';
import { amountLeft } from '../ledger';

const units = FIELDS.doseOrDraw.units;

/* The two ways to say that a vial holds other than the app thinks. Each can be a volume. */
export const LEFT_FIELD = { ...FIELDS.amountLeft, units };
export const LOST_FIELD = { label: 'Amount lost', units };

/** The units on offer: the vial's own, and volumes if its concentration is known. */
export const unitsFor = (vial, syringe) => [
  ...FIELDS.amountLeft.units.filter((unit) => stockUnit(unit) === vial.unit),
  ...(vial.concentration ? new Set(['mL', syringe.unit]) : []),
];

/** Reads either field as an `amount` in the vial's unit, or gives a `message`. */
export function readVialAmount(entry, field, { vial, syringe }) {
  const reading = readVolume(entry, field, syringe);
  if (!reading.value) return reading;
  const refuse = (message) => ({ ...reading, status: 'error', value: null, message });
  if (reading.volumeMl && !vial.concentration) {
    return refuse(`This vial has no concentration saved, so give the amount in ${vial.unit}.`);
  }
  const amount = reading.volumeMl?.mul(exact(vial.concentration)) ?? valueIn(reading, vial.unit);
  if (!amount)
    return refuse(`The vial is labelled in ${vial.unit}, and this is in ${reading.unit}.`);
  const most = field === LOST_FIELD ? amountLeft(vial) : exact(vial.total);
  if (amount.lte(most)) return { ...reading, amount };
  const worth = reading.volumeMl ? `${writeDerived(amount, vial.unit)}, which is ` : '';
  return refuse(`That is ${worth}more than the vial’s ${writeTyped(most, vial.unit)}.`);
}

/** What a reading leaves in the vial, where that is not the very figure typed; else null. */
export function describeOutcome({ amount, volumeMl, unit }, field, { vial, syringe }) {
  if (!amount || (field === LEFT_FIELD && !volumeMl)) return null;
  const left = field === LOST_FIELD ? amountLeft(vial).sub(amount) : amount;
  const scale = unit === 'units' ? ` on ${nameScale(syringe)}` : '';
  return {
    title: `${writeDerived(left, vial.unit)} left`,
    text: volumeMl
      ? `That volume${scale} holds ${writeDerived(amount, vial.unit)}`
      : `It was ${writeDerived(amountLeft(vial), vial.unit)}`,
  };
}

// The schemas' context is {vial, syringe}.
const amountInput = (field) =>
  mixed().test((entry, context) => {
    const { amount, message } = readVialAmount(entry, field, context.options.context);
    return Boolean(amount) || fail(context, message);
  });

export const correctionSchema = object({ left: amountInput(LEFT_FIELD) });
export const lossSchema = object({ lost: amountInput(LOST_FIELD) });
