import { exact, roundToSignificant, toExactText } from '../numbers/exact';
import { SEVERITIES } from '../wellness/fields';

const LONGEST_QUOTE = 40;

/** A cell as a message shows it. */
export const quoted = (text) =>
  `“${text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text}”`;

/* How our own files spell what a plain cell cannot hold. Each writer is beside its reader. */

export const WHOLE_BLEND = 'the whole blend';

/** A cell that a spreadsheet could run. An apostrophe of the user's own is guarded like the rest. */
export const FORMULA = /^['\s]*[=+\-@＝＋－＠]/;

/** A cell without the apostrophe that kept it from acting as a formula. */
export const unguarded = (cell) => (cell[0] === "'" && FORMULA.test(cell) ? cell.slice(1) : cell);

const DIGITS_OF_A_RATIO = 6;

// A spreadsheet would turn "7/3" into a date.
const writeRatio = (amount) => toExactText(amount).replace('/', ' ÷ ');
const RATIO = /[1-9]\d* ÷ [1-9]\d*/.source;
const readRatio = (text) => exact(text.replace(' ÷ ', '/'));

const rounded = (amount) => roundToSignificant(exact(amount), DIGITS_OF_A_RATIO);
const MAX_PLAIN_LENGTH = 15;

/** An amount as a plain number, and beside it the exact ratio where that number is rounded. */
export function writeAmountCells(amount) {
  if (!amount.includes('/') && amount.length <= MAX_PLAIN_LENGTH) return [amount, ''];
  const { n, d } = exact(amount);
  return [toExactText(rounded(amount)), `${n} ÷ ${d}`];
}

/** The ratio, unless the plain number has since been changed to something else. */
export function exactAmount(plain, ratioCell) {
  const ratio = new RegExp(`^${RATIO}$`).test(ratioCell) ? readRatio(ratioCell) : null;
  return ratio && rounded(ratio).equals(plain) ? ratio : plain;
}

const writeList = (pairs) => pairs.map(([name, detail]) => `${name} (${detail})`).join('; ');

/** The [name, detail] pairs of "A (x); B (y)", or null if the text is anything else. */
function readList(text, detail) {
  const items = [...text.matchAll(new RegExp(`([^]+?) \\((${detail})\\)(?:; |$)`, 'giy'))];
  const isWhole = items.map(([item]) => item).join('') === text;
  return isWhole ? items.map((item) => item.slice(1, 3)) : null;
}

export const writePartsCell = (parts) =>
  writeList(parts.map(({ name, amount }) => [name, `${writeRatio(amount)} mg`]));

export const readPartsCell = (text) =>
  readList(text, `(?:${RATIO}|(?=[\\d.]*[1-9])\\d+(?:\\.\\d+)?) mg`)?.map(([name, amount]) => ({
    name,
    amount: toExactText(readRatio(amount.replace(/ mg$/i, ''))),
  }));

const severityNames = () => SEVERITIES.map(({ label }) => label.toLowerCase());

export const writeSymptomsCell = (symptoms) =>
  writeList(symptoms.map(({ tag, severity }) => [tag, severityNames()[severity - 1]]));

export const readSymptomsCell = (text) =>
  readList(text, severityNames().join('|'))?.map(([tag, severity]) => ({
    tag,
    severity: severityNames().indexOf(severity.toLowerCase()) + 1,
  }));
