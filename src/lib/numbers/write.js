import { exact, roundToSignificant, toDecimal } from './exact';

export const SIGNIFICANT_DIGITS = 4;
const SINGULAR = {
  units: 'unit',
  minutes: 'minute',
  hours: 'hour',
  days: 'day',
  weeks: 'week',
  doses: 'dose',
  vials: 'vial',
  protocols: 'protocol',
  'check-ins': 'check-in',
  warnings: 'warning',
  'chosen dates': 'chosen date',
  'more replies': 'more reply',
};

function written(decimal, unit) {
  const figure = decimal
    .replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','))
    .replace('-', '−');
  if (!unit) return figure;
  return `${figure} ${(decimal === '1' && SINGULAR[unit]) || unit}`;
}

/** A calculated value: four significant digits and all before the point, after ≈ if not exact. */
export function writeDerived(value, unit, digits = SIGNIFICANT_DIGITS) {
  const rounded = roundToSignificant(exact(value), digits);
  return `${rounded.equals(exact(value)) ? '' : '≈ '}${written(toDecimal(rounded), unit)}`;
}

/** A value that the user gave, or a count, with every digit kept. */
export function writeTyped(value, unit) {
  const decimal = toDecimal(value);
  return decimal === null ? writeDerived(value, unit) : written(decimal, unit);
}
