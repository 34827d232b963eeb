import { toExactText } from '../numbers/exact';
import { readNumber } from '../numbers/read';
import { unitNamed } from '../numbers/unit-names';
import { Refusal, refuseIf } from '../refusal';
import { listOf } from '../words';
import { quoted } from './cells';
import { momentReader } from './row-moments';
import { isEmpty } from './sheet';

const UNSTATED = 'unstated';

/**
 * Reads the cells of a sheet's rows. A `row` here is its cells by role. What cannot be read throws
 * a Refusal. What the file cannot tell is noted in `questions`, and until the user has answered,
 * the first choice stands in so that every question is found in one reading.
 */
export function rowReader({ sheet, match, answers, now }) {
  const questions = new Map();
  const columnOf = (role) => sheet.columns[match[role]];

  /** A question is {code, title, choices}. One with no choices asks for a peptide. */
  function need(question) {
    const given = answers[question.code];
    const answer = question.choices
      ? question.choices.find((c) => c.value === given)?.value
      : given;
    if (!questions.has(question.code)) questions.set(question.code, { ...question, answer });
    return answer ?? question.choices?.[0].value;
  }

  const text = (row, role) => (isEmpty(row[role] ?? '') ? '' : row[role].trim());

  const dateCells = sheet.rows.map(({ cells }) => cells[match.date]?.trim() ?? '');
  const moment = momentReader({ columnOf, need, text }, { dateCells, now });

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
