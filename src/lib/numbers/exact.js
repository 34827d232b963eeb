import Fraction from 'fraction.js';

export const ZERO = new Fraction(0);

// Longer than anything that can be typed, in any unit.
export const MAX_EXACT_LENGTH = 40;
const DIGITS_PAST_EXACT = 15;

/** A fraction from a fraction, from saved text ("0.25", "10/3") or from a number as it prints. */
export function exact(value) {
  if (value instanceof Fraction) return value;
  const [digits, exponent] = String(value).split('e');
  const fraction = new Fraction(digits);
  return exponent ? fraction.mul(new Fraction(10).pow(Number(exponent))) : fraction;
}

export const exactOrNull = (value) => (value == null ? null : exact(value));

/** The plain decimal that equals the value, or null where it would never end. */
export function toDecimal(value) {
  const fraction = exact(value);
  // A denominator of twos and fives divides a power of ten no longer than itself in bits.
  const places = fraction.d.toString(2).length;
  return 10n ** BigInt(places) % fraction.d === 0n ? fraction.toString(places) : null;
}

/** Rounds to this many significant digits, but keeps every digit before the point. */
export function roundToSignificant(value, digits) {
  const size = value.abs();
  let places = 0;
  while (size.n !== 0n && size.mul(10n ** BigInt(places)).lt(10 ** (digits - 1))) places++;
  return size.round(places).mul(value.s);
}

/** A square `root`, and whether it `isExact`. One that no fraction equals is good to 30 places. */
export function squareRoot({ n, d }) {
  const scale = 10n ** 30n;
  const square = n * d * scale * scale;
  // Newton's method, from above.
  let whole = 1n << BigInt(Math.ceil(square.toString(2).length / 2));
  while (whole * whole > square) whole = (whole + square / whole) / 2n;
  return { root: new Fraction(whole, d * scale), isExact: whole * whole === square };
}

/**
 * The text that records hold for an amount; null stays null. It is exact up to MAX_EXACT_LENGTH
 * characters. Past that it is rounded, or alternating doses and top-ups would double its length
 * each time.
 */
export function toExactText(value) {
  if (value == null) return null;
  const fraction = exact(value);
  const text = toDecimal(fraction) ?? fraction.toFraction();
  return text.length <= MAX_EXACT_LENGTH
    ? text
    : toDecimal(roundToSignificant(fraction, DIGITS_PAST_EXACT));
}

/** Saved text as a float, for charts and files. Only a ratio needs the slow, exact reading. */
export const toNumber = (saved) =>
  String(saved).includes('/') ? exact(saved).valueOf() : Number(saved);

export const sum = (values) => values.reduce((total, value) => total.add(exact(value)), ZERO);

export function clamp(value, least, most) {
  if (value.lt(least)) return least;
  return value.gt(most) ? most : value;
}
