import { Refusal, refuseIf } from '../refusal';
import { additionsTo, identifier } from './additions';
import { CHECK_IN_ROLES, checkInsFrom, readCheckInCell } from './check-in-rows';
import { doseReader, shotsIn } from './dose-rows';
import { rowReader } from './row-reader';

const ROWS_PER_STEP = 100;

/** What keeps a match of columns from being read at all, or null. */
export function describeMissingColumn(match) {
  if (!('date' in match)) return 'No column was found for the date. Choose it under Columns.';
  const hasValues = ['peptide', 'dose', ...CHECK_IN_ROLES].some((role) => role in match);
  return hasValues ? null : 'No column was found for a dose or a weight. Choose it under Columns.';
}

/** An unquoted "2,5" splits in two and moves every later cell, though the last may be blank. */
function checkWidth(cells, { columns }, match) {
  if (cells.length <= columns.length) return;
  const isSplit = (index) => /\d$/.test(cells[index]) && /^\d/.test(cells[index + 1]);
  const isShifted = [match.peptide, match.dose, match.weight].some(isSplit);
  refuseIf(
    isShifted || cells.slice(columns.length).some((cell) => cell.trim()),
    'It has more cells than there are headings. A cell with a comma in it needs quotation marks.',
  );
}

/**
 * Reads a sheet a few rows at a time, yielding the share that is done, so that a screen can stay
 * alive. It returns the plan: all that was `read`, the `additions` among that, the `questions` that
 * the file leaves open, the `unknownNames` of peptides, and each row that was `unread` with its cause.
 */
export function* planImport({ state, sheet, match, answers = {}, now }) {
  const reader = rowReader({ sheet, match, answers, now });
  const doseRows = doseReader(reader, { state, answers });
  const identify = identifier();
  const [doses, readings, unread] = [[], [], new Map()];

  function attempt(number, read) {
    try {
      read();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      unread.set(`${number} ${error.message}`, { number, cause: error.message });
    }
  }

  function readRow({ number, cells }) {
    checkWidth(cells, sheet, match);
    const row = {};
    for (const role in match) row[role] = cells[match[role]] ?? '';
    const shots = shotsIn(row);
    for (const shot of shots) {
      attempt(number, () => {
        const dose = doseRows.read(shot);
        if (dose) doses.push({ ...dose, id: identify(dose) });
      });
    }
    // A weight on the row of a shot is of that day, whatever the shot's time.
    const ofTheDay = 'dose' in row || 'peptide' in row ? { ...row, time: '' } : row;
    for (const role of CHECK_IN_ROLES) {
      attempt(number, () => {
        const reading = readCheckInCell(reader, ofTheDay, role);
        if (reading) readings.push(reading);
      });
    }
  }

  for (const [index, row] of sheet.rows.entries()) {
    if (index % ROWS_PER_STEP === 0) yield index / sheet.rows.length;
    attempt(row.number, () => readRow(row));
  }
  yield 1;

  const read = { doses, checkIns: checkInsFrom(readings) };
  const questions = [...reader.questions.values()];
  return {
    read,
    additions: additionsTo(state, read, now),
    questions,
    isAnswered: questions.every(({ answer }) => answer !== undefined),
    unknownNames: [...doseRows.names.values()],
    unread: [...unread.values()],
  };
}
