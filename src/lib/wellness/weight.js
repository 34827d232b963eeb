import { exact, toDecimal } from '../numbers/exact';

// The pound is defined as exactly this, so a weight typed in lb survives being saved in kg.
const KG_PER = { kg: '1', lb: '0.45359237' };

export const toKg = (weight, unit) => exact(weight).mul(exact(KG_PER[unit]));

/** A saved weight in `unit`: exact where a decimal can hold it, otherwise to one place. */
export function fromKg(weightKg, unit) {
  const weight = exact(weightKg).div(exact(KG_PER[unit]));
  return toDecimal(weight) === null ? weight.round(1) : weight;
}

/** For drawing, where speed over years of entries matters more than the last digit. */
export const roughlyFromKg = (weightKg, unit) => weightKg / Number(KG_PER[unit]);
