import Fraction from 'fraction.js';

export const ZERO = new Fraction(0);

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

/** The text that records hold for an amount. It loses nothing, and null stays null. */
export const toExactText = (value) =>
  value == null ? null : (toDecimal(value) ?? exact(value).toFraction());

/** Saved text as a float, for charts and files. Only a ratio needs the slow, exact reading. */
export const toNumber = (saved) =>
  String(saved).includes('/') ? exact(saved).valueOf() : Number(saved);

export const sum = (values) => values.reduce((total, value) => total.add(exact(value)), ZERO);

export function clamp(value, least, most) {
  if (value.lt(least)) return least;
  return value.gt(most) ? most : value;
}
