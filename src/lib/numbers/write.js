import { exact, toDecimal } from './exact';

const SIGNIFICANT_DIGITS = 4;
const SINGULAR = {
  units: 'unit',
  minutes: 'minute',
  hours: 'hour',
  days: 'day',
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

export function roundToSignificant(value, digits = SIGNIFICANT_DIGITS) {
  const size = value.abs();
  let places = 0;
  while (size.n !== 0n && size.mul(10n ** BigInt(places)).lt(10 ** (digits - 1))) places++;
  return size.round(places).mul(value.s);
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
