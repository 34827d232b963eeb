import { toNumber, toExactText } from '@/src/lib/numbers/exact';
import { isDay, isTime } from '@/src/lib/time/days';

/*
 * A kind says how one value is `read` from a backup file and how to `write` it there. These are
 * plain checks, not a form schema, because ten years of history is some 26,000 records.
 */

/** A value that does not fit its kind. Its `path` grows as it passes up through the records. */
export class Misfit extends Error {
  path = [];
}

export function demand(condition, complaint) {
  if (!condition) throw new Misfit(complaint);
}

function readAt(step, kind, value) {
  try {
    return kind.read(value);
  } catch (error) {
    if (error instanceof Misfit) error.path.unshift(step);
    throw error;
  }
}

const same = (value) => value;

const misfit = (value, expected) => new Misfit(value == null ? 'is missing' : `is not ${expected}`);

const kind = (expected, fits, convert = same, write = same) => ({
  write,
  read(value) {
    if (!fits(value)) throw misfit(value, expected);
    return convert(value);
  },
});

const isText = (value) => typeof value === 'string';
const INSTANT =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?)(?:(Z)|([+-]\d\d):?(\d\d)?)?$/;
const EXACT_TEXT = /^-?\d{1,400}(\.\d{1,400}|\/[1-9]\d{0,400})?$/;
const LARGEST_AMOUNT = 1e15;

export const text = kind('text', isText);
export const name = kind('a name', (value) => isText(value) && value.trim() !== '');
export const flag = kind('true or false', (value) => typeof value === 'boolean');
export const day = kind('a date such as 2027-01-06', (value) => isText(value) && isDay(value));
export const time = kind('a time such as 08:30', (value) => isText(value) && isTime(value));

/** Also as databases print one, with a space for the T or a short offset. NaN if it is neither. */
function parseInstant(value) {
  const [, date, clock, utc = '', hours, minutes = '00'] = INSTANT.exec(value) ?? [];
  if (!date || !isDay(date)) return NaN;
  return Date.parse(`${date}T${clock}${hours ? `${hours}:${minutes}` : utc}`);
}

export const instant = {
  read(value) {
    const at = isText(value) ? parseInstant(value) : NaN;
    if (!(at >= 0)) throw misfit(value, 'a date and time such as 2027-01-06T09:00:00Z');
    return at;
  },
  write: (value) => new Date(value).toISOString(),
};

export const oneOf = (...choices) =>
  kind(`one of ${choices.join(', ')}`, (value) => choices.includes(value));

export const whole = (least, most) =>
  kind(
    `a whole number from ${least} to ${most}`,
    (value) => Number.isInteger(value) && value >= least && value <= most,
  );

const textOf = (number) => (String(number).includes('e') ? toExactText(number) : String(number));

/** Exact text in the app, and a JSON number in the file. */
function amountThatIs(expected, allows) {
  const fits = (value) =>
    typeof value === 'number' && Math.abs(value) < LARGEST_AMOUNT && allows(value);
  return { ...kind(expected, fits, textOf, toNumber), isAmount: true };
}

export const signed = amountThatIs('a number', () => true);
export const amount = amountThatIs('a number of 0 or more', (value) => value >= 0);
export const positive = amountThatIs('a number above 0', (value) => value > 0);
export const between = (least, most) =>
  amountThatIs(`a number from ${least} to ${most}`, (value) => value >= least && value <= most);

/** Null stays null and a missing value stays undefined, so that a default can tell them apart. */
export const optional = (inner) => ({
  ...inner,
  read: (value) => (value == null ? value : inner.read(value)),
});

export const list = (item) =>
  kind(
    'a list',
    Array.isArray,
    (values) => values.map((value, index) => readAt(index + 1, item, value)),
    (values) => values.map((value) => item.write(value)),
  );

// The number has the last word, so that a figure changed by hand is not silently ignored.
const refines = (saved, number) =>
  isText(saved) && EXACT_TEXT.test(saved) && toNumber(saved) === number;

/**
 * An object of `fields`. An amount that no JSON number holds, such as 10/3, is also written as text
 * under `exact`. `fromFile` and `toFile` adapt a record that the app keeps in another shape.
 */
export function record(fields, { fromFile = same, toFile = same } = {}) {
  const entries = Object.entries(fields);

  function read(source) {
    const result = {};
    for (const [key, field] of entries) {
      const isRefined = field.isAmount && refines(source.exact?.[key], source[key]);
      const value = readAt(key, field, source[key]);
      if (value !== undefined) result[key] = isRefined ? source.exact[key] : value;
    }
    return fromFile(result);
  }

  function write(saved) {
    const source = toFile(saved);
    const result = {};
    for (const [key, field] of entries) {
      const value = source[key];
      result[key] = value == null ? value : field.write(value);
      if (field.isAmount && isText(value) && textOf(result[key]) !== value) {
        result.exact = { ...result.exact, [key]: value };
      }
    }
    return result;
  }

  const isObject = (value) => Boolean(value) && typeof value === 'object' && !Array.isArray(value);
  return kind('a record', isObject, read, write);
}

export const dayCount = (least) => whole(least, 100_000);
