import { MAX_EXACT_LENGTH, toExactText } from '@/src/lib/numbers/exact';

const AMOUNT = /^-?\d+[./]\d+$/;

// This is far more than the digits that are kept, and few enough to reduce at once.
const WORKING_DIGITS = 60;

/** Version 1 put no bound on an amount's text, which could grow to thousands of digits. */
export const isLongAmount = (value) =>
  typeof value === 'string' && value.length > MAX_EXACT_LENGTH && AMOUNT.test(value);

/** A long amount as it would be saved today. */
export function shorten(text) {
  const [top, bottom] = text.split('/');
  if (!bottom) return toExactText(text.slice(0, text.search(/[1-9]/) + WORKING_DIGITS));
  const spare = Math.max(0, Math.min(top.length, bottom.length) - WORKING_DIGITS);
  const cut = (digits) => digits.slice(0, digits.length - spare);
  return toExactText(`${cut(top)}/${cut(bottom)}`);
}
