import { writeNamedDose } from '../draw/describe-dose';
import { writeTyped } from '../numbers/write';
import { siteById } from '../sites/rotation';
import { dayOf, instantOf } from '../time/days';
import { writeDay, writeFullDay, writeTime, writeTimeAt } from '../time/write';
import { describeEntry } from '../wellness/describe';
import { unitTypedIn } from '../wellness/weight';
import { factLine, listOf } from '../words';

/* What an import's preview says. */

const ROWS_NAMED = 30;

const isWeightOnly = ({ fields }) => Object.keys(fields).join() === 'weightKg';

function writeCheckIns(checkIns) {
  const { length } = checkIns;
  if (!checkIns.every(isWeightOnly)) return writeTyped(length, 'check-ins');
  return writeTyped(length, length === 1 ? 'weight' : 'weights');
}

/** "3 doses and 2 weights", or null for nothing. */
export function writeAdditions({ doses, checkIns }) {
  const counts = [
    doses.length && writeTyped(doses.length, 'doses'),
    checkIns.length && writeCheckIns(checkIns),
  ];
  return listOf(counts.filter(Boolean)) ?? null;
}

/** "7 Sep to 14 Sep 2026". */
export const writeSpan = (first, last) =>
  first === last
    ? writeFullDay(first)
    : `${writeDay(first, instantOf(last))} to ${writeFullDay(last)}`;

/** A line for each peptide among doses that are in order. */
export function describePeptides(doses) {
  const byKey = new Map();
  for (const dose of doses) {
    const { first = dose, count = 0 } = byKey.get(dose.peptide.key) ?? {};
    byKey.set(dose.peptide.key, { first, last: dose, count: count + 1 });
  }
  const describe = ({ first, last, count }) =>
    `${first.peptide.name}: ${writeTyped(count, 'doses')}, ${writeSpan(first.day, last.day)}`;
  return [...byKey.values()].map(describe).join('\n');
}

export const doseLine = (dose) => ({
  title: writeNamedDose(dose, dose.peptide),
  detail: [
    factLine(
      `${writeFullDay(dayOf(dose.takenAt))}, ${writeTimeAt(dose.takenAt)}`,
      siteById(dose.siteId)?.label ?? 'no site',
    ),
    dose.note,
  ]
    .filter(Boolean)
    .join('\n'),
});

/** A weight is shown as the file has it, so that the two can be compared. */
export const checkInLine = ({ date, fields }) => ({
  title: writeFullDay(date),
  detail: describeEntry(
    { symptoms: [], ...fields },
    fields.weightKg && unitTypedIn(fields.weightKg),
  ),
});

/** What the user might otherwise wonder about, as sentences. */
export function describeAdditions({ read, additions }, { usualTime }) {
  const heldDoses = read.doses.length - additions.doses.length;
  const heldDays = read.checkIns.length - additions.checkIns.length;
  const untimed = additions.doses.filter(({ at }) => at === null).length;
  return [
    untimed &&
      `Your usual time, ${writeTime(usualTime)}, is given to ${writeTyped(untimed, 'doses')} with no time.`,
    heldDoses && `Already in your records: ${writeTyped(heldDoses, 'doses')}.`,
    heldDays && `Your own check-in is kept on ${writeTyped(heldDays, 'days')}.`,
  ].filter(Boolean);
}

/** What pressing the button will do, as {text, tone?}. */
export function describeOutcome({ isAnswered, additions, unread }) {
  if (!isAnswered) return { text: 'Answer the questions above to see what will be added.' };
  const adds = `Adds ${writeAdditions(additions) ?? 'nothing'}.`;
  const { size } = new Set(unread.map(({ number }) => number));
  if (!size) return { text: adds };
  const rows = size === 1 ? '1 row was' : `${writeTyped(size)} rows were`;
  return { text: `${adds} ${rows} not read.`, tone: 'caution' };
}

/** The rows that were not read as {title, detail}, with those of one cause together. */
export function unreadLines(unread) {
  const groups = new Map();
  const lines = [];
  for (const { number, cause } of unread) {
    if (!(groups.get(cause)?.length < ROWS_NAMED)) {
      groups.set(cause, []);
      lines.push({ cause, numbers: groups.get(cause) });
    }
    groups.get(cause).push(number);
  }
  return lines.map(({ cause, numbers }) => ({
    title: `${numbers.length > 1 ? 'Rows' : 'Row'} ${listOf(numbers)}`,
    detail: cause,
  }));
}
