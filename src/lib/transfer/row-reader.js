import { toExactText } from '../numbers/exact';
import { readNumber } from '../numbers/read';
import { unitNamed } from '../numbers/unit-names';
import { Refusal, refuseIf } from '../refusal';
import { dayOf } from '../time/days';
import { writeFullDay } from '../time/write';
import { listOf } from '../words';
import { dayIn, momentOf, offsetIn, possibleOrders, readClock, splitDate } from './moments';
import { isEmpty } from './sheet';

const UNSTATED = 'unstated';
const LONGEST_QUOTE = 40;

export const quoted = (text) =>
  `“${text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text}”`;

/**
 * Reads the cells of a sheet's rows. A `row` here is its cells by role. What cannot be read throws
 * a Refusal. What the file cannot tell is noted in `questions`, and until the user has answered,
 * the first choice stands in so that every question is found in one reading.
 */
export function rowReader({ sheet, match, answers, now }) {
  const questions = new Map();
  const columnOf = (role) => sheet.columns[match[role]];
  const dateCells = sheet.rows.map(({ cells }) => cells[match.date] ?? '');
  const { orders, example } = possibleOrders(dateCells, columnOf('date').heading);

  /** A question is {code, title, choices}. One with no choices asks for a peptide. */
  function need(question) {
    const given = answers[question.code];
    const answer = question.choices
      ? question.choices.find((c) => c.value === given)?.value
      : given;
    if (!questions.has(question.code)) questions.set(question.code, { ...question, answer });
    return answer ?? question.choices?.[0].value;
  }

  const orderQuestion = example && {
    code: 'date-order',
    title: `Which date is ${example.parts.join('/')}?`,
    choices: orders.map(({ value, label }) => {
      const day = dayIn(example, value);
      return { value, label: day ? `${label}: ${writeFullDay(day)}` : label };
    }),
  };

  const text = (row, role) => (isEmpty(row[role] ?? '') ? '' : row[role].trim());

  function clockOf(row, date) {
    const cell = text(row, 'time');
    const stated = cell ? (splitDate(cell)?.clock ?? cell) : '';
    // A date column with a zone is the whole moment, and one without may end in a mere 00:00.
    const source = !stated || offsetIn(date.clock) !== null ? date.clock : stated;
    if (!source) return null;
    const clock = readClock(source);
    refuseIf(!clock, `${quoted(source)} is not a time of day.`);
    const isInUtc = ['date', 'time'].some((role) => /\butc\b/.test(columnOf(role)?.words));
    return {
      ...clock,
      offset: clock.offset ?? offsetIn(text(row, 'offset')) ?? (isInUtc ? 0 : null),
    };
  }

  /** The row's {day, at, written}. `at` is null with no time, and `written` holds in any zone. */
  function moment(row) {
    const cell = text(row, 'date');
    refuseIf(!cell, `${quoted(columnOf('date').heading)} is blank.`);
    const date = splitDate(cell);
    const order = date && (date.order ?? (orderQuestion ? need(orderQuestion) : orders[0].value));
    const day = date && dayIn(date, order);
    refuseIf(!day, `${quoted(cell)} is not a date with a day, month and year.`);
    const clock = clockOf(row, date);
    const when = clock ? momentOf(day, clock) : { day, at: null };
    refuseIf(when.at > now || when.day > dayOf(now), `${quoted(cell)} is in the future.`);
    return { ...when, written: `${day}T${clock?.time ?? '00:00'}:00Z` };
  }

  function settled(cell, unit, field) {
    const reading = readNumber({ text: cell, unit }, field);
    if (reading.status === 'ok') return reading;
    if (reading.status !== 'ambiguous') throw new Refusal(`${quoted(cell)}: ${reading.message}`);
    const readings = reading.choices.map((text) => readNumber({ text, unit: reading.unit }, field));
    const possible = readings.filter(({ status }) => status === 'ok');
    refuseIf(!possible.length, `${quoted(cell)}: ${readings[0].message}`);
    if (possible.length === 1 || unit === UNSTATED) return possible[0];
    const code = `${field.label} ${cell.match(/[.,]/)[0]} ${reading.unit}`;
    const choices = readings.map(({ value }, index) => ({
      value: index,
      label: `${toExactText(value)} ${reading.unit}`,
    }));
    return readings[need({ code, title: `What is ${quoted(cell)}, and others like it?`, choices })];
  }

  /** A number as {value, unit}. Its unit is in the cell, beside it, in the heading, or asked for. */
  function figure(row, { role, unitRole, field, unitQuestion }) {
    const cell = text(row, role);
    if (!unitQuestion) return settled(cell, field.units?.[0], field);
    const beside = text(row, unitRole);
    const stated = beside ? (unitNamed(beside) ?? beside) : columnOf(role)?.unit;
    const { unit: own } = readNumber({ text: cell, unit: UNSTATED }, field);
    if (own !== UNSTATED) {
      refuseIf(beside && stated !== own, `${quoted(cell)} is beside the unit ${quoted(beside)}.`);
      return settled(cell, own, field);
    }
    // A cell that is no number is refused before its unit is asked for.
    settled(cell, UNSTATED, field);
    refuseIf(
      stated && !field.units.includes(stated),
      `${field.label} is in ${quoted(stated ?? '')}. It must be in ${listOf(field.units, 'or')}.`,
    );
    const choices = field.units.map((unit) => ({ value: unit, label: unit }));
    return settled(cell, stated ?? need({ ...unitQuestion, choices }), field);
  }

  return { questions, columnOf, need, text, moment, figure };
}
