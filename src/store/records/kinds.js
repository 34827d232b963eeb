import { toNumber, toExactText } from '@/src/lib/numbers/exact';
import { isDay, isTime } from '@/src/lib/time/days';

/*
 * A kind says what one value may be. It can `check` the value as the app holds it, `read` it from a
 * backup file and `write` it there. These are plain checks, not a form schema, because ten years of
 * history is some 26,000 records.
 */

/** A value that does not fit its kind. Its `path` grows as it passes up through the records. */
export class Misfit extends Error {
  path = [];

  get cause() {
    return `${this.path.join(' › ')} ${this.message}`.trim();
  }
}

export function demand(condition, complaint) {
  if (!condition) throw new Misfit(complaint);
}

/** Answers `task(value)`, and notes the `step` on the path of any misfit. */
export function within(step, task, value) {
  try {
    return task(value);
  } catch (error) {
    if (error instanceof Misfit) error.path.unshift(step);
    throw error;
  }
}

const same = (value) => value;
const isText = (value) => typeof value === 'string';

const insistOn = (expected, fits) => (value) => {
  if (fits(value)) return value;
  throw new Misfit(value == null ? 'is missing' : `is not ${expected}`);
};

/** A kind that is the same in the app and in the file. */
function plain(expected, fits) {
  const check = insistOn(expected, fits);
  return { check, read: check, write: same };
}

// A history names each day many times over, and checking one against the calendar is slow.
const knownDays = new Set();
const isKnownDay = (value) =>
  knownDays.has(value) || (isText(value) && isDay(value) && Boolean(knownDays.add(value)));

export const text = plain('text', isText);
export const name = plain('a name', (value) => isText(value) && value.trim() !== '');
export const flag = plain('true or false', (value) => typeof value === 'boolean');
export const day = plain('a date such as 2027-01-06', isKnownDay);
export const time = plain('a time such as 08:30', (value) => isText(value) && isTime(value));

export const oneOf = (...choices) => ({
  ...plain(`one of ${choices.join(', ')}`, (value) => choices.includes(value)),
  choices,
});

export const whole = (least, most) =>
  plain(
    `a whole number from ${least} to ${most}`,
    (value) => Number.isInteger(value) && value >= least && value <= most,
  );

export const dayCount = (least) => whole(least, 100_000);

/** The id of a record in another table. */
export const idIn = (target) => ({ ...name, target });

const INSTANT =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?)(?:(Z)|([+-]\d\d):?(\d\d)?)?$/;
const YEAR_10000 = 253_402_300_800_000;

/** Also as databases print one, with a space for the T or a short offset. NaN if it is neither. */
function parseInstant(value) {
  const [, date, clock, utc = '', hours, minutes = '00'] = INSTANT.exec(value) ?? [];
  if (!date || !isKnownDay(date)) return NaN;
  return Date.parse(`${date}T${clock}${hours ? `${hours}:${minutes}` : utc}`);
}

const checkInstant = insistOn(
  'a date and time such as 2027-01-06T09:00:00Z',
  (value) => Number.isInteger(value) && value >= 0 && value < YEAR_10000,
);

/** Milliseconds in the app, and ISO 8601 in the file. */
export const instant = {
  check: checkInstant,
  read: (value) => checkInstant(isText(value) ? parseInstant(value) : value && NaN),
  write: (value) => new Date(value).toISOString(),
};

const EXACT_TEXT = /^-?\d{1,400}(\.\d{1,400}|\/[1-9]\d{0,400})?$/;
const LARGEST_AMOUNT = 1e15;

export const isExactText = (value) => isText(value) && EXACT_TEXT.test(value);

export const textOfNumber = (number) =>
  String(number).includes('e') ? toExactText(number) : String(number);

/** Exact text in the app, and a JSON number in the file. */
function amountThatIs(expected, allows) {
  const fits = (value) =>
    typeof value === 'number' && Math.abs(value) < LARGEST_AMOUNT && allows(value);
  const checkNumber = insistOn(expected, fits);
  return {
    isAmount: true,
    check: insistOn(expected, (value) => isExactText(value) && fits(toNumber(value))),
    read: (value) => textOfNumber(checkNumber(value)),
    write: toNumber,
  };
}

export const signed = amountThatIs('a number', () => true);
export const amount = amountThatIs('a number of 0 or more', (value) => value >= 0);
export const positive = amountThatIs('a number above 0', (value) => value > 0);
export const between = (least, most) =>
  amountThatIs(`a number from ${least} to ${most}`, (value) => value >= least && value <= most);

const checkList = insistOn('a list', Array.isArray);
const each = (task) => (values) =>
  checkList(values).map((value, index) => within(index + 1, task, value));

export const list = (item) => ({
  item,
  check: each(item.check),
  read: each(item.read),
  write: (values, now) => values.map((value) => item.write(value, now)),
});

export const checkObject = insistOn(
  'a record',
  (value) => Boolean(value) && typeof value === 'object' && !Array.isArray(value),
);

// Null stays null and a missing value stays undefined, so that an upgrade can tell them apart.
const unlessMissing = (task) => (value) => (value == null ? value : task(value));

/** A value that both the app and a file may leave out. A table's field is then its `fallback`. */
export const optional = (kind, fallback = null) => ({
  ...kind,
  fallback,
  isOptional: true,
  check: unlessMissing(kind.check),
  read: unlessMissing(kind.read),
});

/** A value that a file must state. The store takes the `fallback` as given, which saves room. */
export const usually = (kind, fallback) => ({ ...kind, fallback });

/** A value that the app always holds. A file may leave it for the table's `upgrade` to work out. */
export const implied = (kind) => ({ ...kind, read: unlessMissing(kind.read) });
