import { exact, toDecimal } from '../numbers/exact';

// The pound is defined as exactly this, so a weight typed in lb survives being saved in kg.
const KG_PER = { kg: '1', lb: '0.45359237' };

export const toKg = (weight, unit) => exact(weight).mul(exact(KG_PER[unit]));

const inUnit = (weightKg, unit) => exact(weightKg).div(exact(KG_PER[unit]));

/** The unit that a saved weight was given in. */
export const unitTypedIn = (weightKg) => (toDecimal(inUnit(weightKg, 'lb')) === null ? 'kg' : 'lb');

/** A saved weight in `unit`: as typed if it was typed in that unit, otherwise to one place. */
export function fromKg(weightKg, unit) {
  const weight = inUnit(weightKg, unit);
  return unit === unitTypedIn(weightKg) ? weight : weight.round(1);
}

/** For drawing, where speed over years of entries matters more than the last digit. */
export const roughlyFromKg = (weightKg, unit) => weightKg / Number(KG_PER[unit]);
