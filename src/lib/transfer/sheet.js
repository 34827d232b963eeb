import Papa from 'papaparse';
import { writeTyped } from '../numbers/write';
import { Refusal, refuseIf } from '../refusal';
import { unguarded } from './cells';
import { countKnownHeadings, readHeading } from './columns';
import { splitDate } from './moments';

export const MAX_MEGABYTES = 10;
export const MAX_ROWS = 50_000;
const MAX_COLUMNS = 200;

const SEPARATORS = [',', ';', '\t', '|'];
const ROWS_ABOVE_HEADINGS = 50;
const SAMPLES = 20;
const PLACEHOLDER = /^([-–—]+|n\/a|#n\/a|null|nan)$/i;

const SAVE_AS_UTF_8 = 'Save it as “CSV UTF-8” and try again.';

const isBlank = (cell) => !cell.trim();

/** Whether a cell holds nothing, or only a mark that stands for nothing. */
export const isEmpty = (cell) => isBlank(cell) || PLACEHOLDER.test(cell.trim());

/** The row that names the most known columns, under the separator that makes it so. */
function findHeadings(text) {
  const candidates = SEPARATORS.flatMap((delimiter) =>
    Papa.parse(text, { delimiter, preview: ROWS_ABOVE_HEADINGS }).data.map((row, index) => {
      const cells = row.slice(0, MAX_COLUMNS).filter((cell) => !isBlank(cell));
      // One known word may be chance, as in a title.
      const known = countKnownHeadings(cells);
      return { delimiter, index, known: known > 1 ? known : 0, width: cells.length };
    }),
  );
  const [best] = candidates.sort((a, b) => b.known - a.known || b.width - a.width);
  refuseIf(!(best?.width > 1), 'It has no table. It needs a date column and at least one other.');
  return best;
}

/** A column's first few cells, passing over placeholders unless it has nothing else. */
function samplesOf(rows, index) {
  const samples = [];
  let placeholder;
  for (let at = 0; at < rows.length && samples.length < SAMPLES; at++) {
    const cell = rows[at].cells[index]?.trim() ?? '';
    if (isEmpty(cell)) placeholder ||= cell;
    else samples.push(cell);
  }
  return !samples.length && placeholder ? [placeholder] : samples;
}

function columnsOf(headings, rows) {
  refuseIf(headings.length > MAX_COLUMNS, `It has over ${MAX_COLUMNS} columns.`);
  return headings.map((cell, index) => {
    const samples = samplesOf(rows, index);
    const heading = cell.replace(/\s+/g, ' ').trim();
    return { heading: heading || `Column ${index + 1}`, ...readHeading(heading), samples };
  });
}

/**
 * A CSV file's text as {columns, rows}. A row is {number, cells}, numbered as a spreadsheet shows
 * it. A column has its `heading`, the `unit` that this names, and `samples` of its cells.
 */
export function readSheet(fileText) {
  refuseIf(fileText.includes('\0'), `It is not plain text. ${SAVE_AS_UTF_8}`);
  const text = fileText.replace(/\r\n?/g, '\n');
  const { delimiter, index, known } = findHeadings(text);
  const { data, errors } = Papa.parse(text, { delimiter, preview: index + MAX_ROWS + 3 });
  const all = data
    .map((cells, at) => ({ number: at + 1, cells: cells.map(unguarded) }))
    .filter(({ cells }) => !cells.every(isBlank));
  const isCutShort = data.length > index + MAX_ROWS + 2;
  refuseIf(isCutShort, `It has over ${writeTyped(MAX_ROWS)} rows. Split it into smaller files.`);
  // A stray quotation mark swallows the rows after it, so nothing past it can be trusted.
  refuseIf(errors.length, `Row ${errors[0]?.row + 1} has a quotation mark out of place.`);

  const hasDate = ({ cells }) => cells.some(splitDate);
  const firstDated = all.findIndex(hasDate);
  const headingsAt = known ? all.findIndex(({ number }) => number > index) : firstDated - 1;
  refuseIf(!known && firstDated < 0, 'No column of it holds dates.');
  const rows = all.slice(headingsAt + 1);
  refuseIf(!rows.length, 'It has headings, but no rows under them.');
  const named = all[headingsAt]?.cells ?? [];
  const headings = known ? named : rows[0].cells.map((cell, at) => named[at] ?? '');
  return {
    columns: columnsOf(headings, rows),
    rows,
    hasLostLetters: text.includes('\uFFFD'),
  };
}

/** The same from a chosen file, which is refused unread if it is too large. */
export async function readSheetFile(file) {
  refuseIf(file.size > MAX_MEGABYTES * 1e6, `It is over ${MAX_MEGABYTES} MB.`);
  // An iPhone will not read a file in an older encoding, where others replace its odd letters.
  const text = await file.text().catch(() => {
    throw new Refusal(`It could not be read as text. ${SAVE_AS_UTF_8}`);
  });
  return readSheet(text);
}
