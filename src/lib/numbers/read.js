import { listOf } from '../words';
import { exact, roundToSignificant, toDecimal, toExactText } from './exact';
import { measureOf, unitNamed } from './unit-names';
import { SIGNIFICANT_DIGITS, writeTyped } from './write';

const MAX_CHARACTERS = 30;
const MAX_VALUE = 10_000_000;

const AMBIGUOUS = /^[1-9]\d{0,2}(,\d{3}|\.\d{2}0)$/;
const UNGROUPED = /^(\d*)[.,]?(\d*)$/;
const GROUPED = /^([1-9]\d{0,2}([ ,.'])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

const PER_SOME_VOLUME = /^([^\d/]+?) ?(?:\/| per ) ?([\d.,]*) ?([^\d/]+)$/i;

const shifted = (offset) => (character) => String.fromCharCode(character.charCodeAt(0) - offset);

// Not Unicode's NFKC, which would read "10²" as 102.
const plainText = (text) =>
  text
    .replace(/[\uFF01-\uFF5E]/g, shifted(0xfee0))
    .replace(/[\u0660-\u0669]/g, shifted(0x0630))
    .replace(/[\u06F0-\u06F9]/g, shifted(0x06c0))
    .replace(/\u066B/g, '.')
    .replace(/[\u200B-\u200F\uFEFF]/g, '')
    .replace(/\u2019/g, "'")
    .replace(/\s+/g, ' ')
    .trim();

/** Splits typed text into its leading figure and whatever follows. */
function splitTyped(text) {
  const [, figure, suffix] = plainText(text).match(/^([\d.,' ]*)(.*)$/);
  return { figure: figure.trim(), suffix };
}

function valueOf(figure) {
  const plain = figure.match(UNGROUPED);
  if (plain) return exact(`${plain[1] || 0}.${plain[2] || 0}`);
  const grouped = figure.match(GROUPED);
  return grouped && exact(`${grouped[1].replace(/\D/g, '')}.${grouped[3] || 0}`);
}

/**
 * The `unit` that follows a figure, by the name that this field gives it. A strength may be printed
 * per any volume, as in "2.5 mg/0.5 mL", and `per` is then the figure of that volume.
 */
function readSuffix(suffix, { units = [], isPerMl }) {
  const [, amountName, per, volumeName] = suffix.match(PER_SOME_VOLUME) ?? [];
  const amountUnit = amountName && unitNamed(volumeName) === 'mL' && unitNamed(amountName);
  if (!amountUnit) return { unit: unitNamed(suffix) };
  const unit = isPerMl && units.includes(amountUnit) ? amountUnit : `${amountUnit}/mL`;
  return { unit, per: per || '1' };
}

function suffixProblem(figure, suffix, unit, { label, units = [] }) {
  if (!figure && /^[-−–]/.test(suffix)) return `${label} cannot be negative.`;
  if (!/\d/.test(figure)) return `${label} must be a number, in digits.`;
  if (!suffix) return null;
  if (/^[/⁄]\s?\d/.test(suffix)) return `${label} must be a decimal, not a fraction.`;
  if (/^e[-+]?\d/i.test(suffix)) return `${label} must be written out, with no exponent.`;
  if (units.includes(unit)) return null;
  const wanted = units.length ? `in ${listOf(units, 'or')}` : 'a plain number';
  const found = unit ? `is ${measureOf(unit)}` : 'is not a unit';
  return `“${unit ?? suffix}” ${found}. ${label} must be ${wanted}.`;
}

function rangeProblem(value, unit, { label, allowZero, whole, range }) {
  const bounds = typeof range === 'function' ? range(unit) : range;
  if (bounds && (value.lt(exact(bounds[0])) || value.gt(exact(bounds[1])))) {
    return `${label} must be from ${writeTyped(bounds[0])} to ${writeTyped(bounds[1], unit)}.`;
  }
  if (value.gt(MAX_VALUE)) return `${label} cannot be over ${writeTyped(MAX_VALUE)}.`;
  if (value.equals(0) && !allowZero) return `${label} must be more than 0.`;
  return whole && value.d !== 1n ? `${label} must be a whole number.` : null;
}

/**
 * Reads a number field. `entry` is {text, unit, exact?}; `field` is {label, units?, allowZero?,
 * whole?, isPerMl?, range?: [least, most] or a function of the unit}. The reading's status is 'ok'
 * (with `value`), or 'empty', 'error' or 'ambiguous' (with `message`, and `choices` of text for the
 * last). Where the text names a volume, a field that `isPerMl` gives it as `perMl`, and a
 * concentration is divided by it.
 */
export function readNumber(entry, field) {
  const { figure, suffix } = splitTyped(entry.text.slice(0, MAX_CHARACTERS * 10));
  const { unit: typedUnit, per } = readSuffix(suffix, field);
  const unit = field.units?.includes(typedUnit) ? typedUnit : (entry.unit ?? field.units?.[0]);
  const refuse = (message, status = 'error') => ({ status, value: null, unit, message });

  if (entry.text.trim().length > MAX_CHARACTERS) {
    return refuse(`${field.label} is over ${MAX_CHARACTERS} characters long.`);
  }
  if (!figure && !suffix) return refuse(`${field.label} is needed.`, 'empty');
  const problem = suffixProblem(figure, suffix, typedUnit, field);
  if (problem) return refuse(problem);

  const typed = entry.exact ? exact(entry.exact) : valueOf(figure);
  if (!typed) return refuse(`${field.label} has a point, comma or space out of place.`);
  const perMl = per && !AMBIGUOUS.test(per) && valueOf(per);
  if (per && !(perMl && perMl.gt(0))) {
    return refuse(`${field.label} must be per a plain volume above 0, such as 0.5 mL.`);
  }
  if (AMBIGUOUS.test(figure)) {
    const figures = [figure.replace(/\D/, ''), toDecimal(typed)];
    const choices = figures.map((choice) => (per ? `${choice} ${suffix}` : choice));
    return { ...refuse(`Do you mean ${figures[0]} or ${figures[1]}?`, 'ambiguous'), choices };
  }
  const value = per && !field.isPerMl ? typed.div(perMl) : typed;
  const outOfRange = rangeProblem(value, unit, field);
  if (outOfRange) return refuse(outOfRange);
  return { status: 'ok', value, unit, ...(per && field.isPerMl && { perMl }) };
}

/**
 * The entry in another unit. A unit typed after the digits would overrule it, so that goes, though
 * never the volume that a strength is per. Any other text stays with its error: cut short, "1/2"
 * would pass for 1.
 */
export function withUnit({ text }, unit, field) {
  const { figure, suffix } = splitTyped(text);
  const { unit: typedUnit, per = '1' } = readSuffix(suffix, field);
  if (!field.units.includes(typedUnit)) return { text, unit };
  const keepsPer = per !== '1' && !field.isPerMl;
  return { text: keepsPer ? `${figure} ${unit.replace('/', `/${per} `)}` : figure, unit };
}

/**
 * A field's entry that reads back as exactly this value. Where no typed text could, as for 7/3, the
 * text is rounded, and the entry holds the `exact` value until the user types over it.
 */
export function entryOf(value, unit) {
  if (value == null) return { text: '', unit };
  const text = toDecimal(value);
  if (text && text.length <= MAX_CHARACTERS) return { text, unit };
  const rounded = toDecimal(roundToSignificant(exact(value), SIGNIFICANT_DIGITS));
  return { text: rounded, unit, exact: toExactText(value) };
}

export const blank = (unit) => entryOf(null, unit);

/** An entry taken from the user's records. Typing in its field, or changing its unit, unmarks it. */
export const filledEntry = (value, unit) => ({ ...entryOf(value, unit), isFilledIn: true });
