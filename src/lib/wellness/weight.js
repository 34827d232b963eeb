import { exact, toDecimal } from '../numbers/exact';

// The pound is defined as exactly this, so a weight typed in lb survives being saved in kg.
const KG_PER = { kg: '1', lb: '0.45359237' };

export const toKg = (weight, unit) => exact(weight).mul(exact(KG_PER[unit]));

/** A saved weight in `unit`: as typed if it was typed in that unit, otherwise to one place. */
export function fromKg(weightKg, unit) {
  const inUnit = (name) => exact(weightKg).div(exact(KG_PER[name]));
  const typedIn = toDecimal(inUnit('lb')) === null ? 'kg' : 'lb';
  return unit === typedIn ? inUnit(unit) : inUnit(unit).round(1);
}

/** For drawing, where speed over years of entries matters more than the last digit. */
export const roughlyFromKg = (weightKg, unit) => weightKg / Number(KG_PER[unit]);
