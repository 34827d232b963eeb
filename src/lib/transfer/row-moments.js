import { refuseIf } from '../refusal';
import { dayOf } from '../time/days';
import { writeFullDay } from '../time/write';
import { quoted } from './cells';
import {
  dayIn,
  momentOf,
  offsetIn,
  possibleOrders,
  readClock,
  spellSerial,
  splitDate,
} from './moments';

const MIDNIGHT = /^(0?0:00|12:00(:00)? ?am)(?!:(?!00))/;

function orderQuestionFor({ orders, example }) {
  const choices = orders.map(({ value, label }) => {
    const day = dayIn(example, value);
    return { value, label: day ? `${label}: ${writeFullDay(day)}` : label };
  });
  return { code: 'date-order', title: `Which date is ${example.parts.join('/')}?`, choices };
}

/**
 * Gives a function from a row to its {day, at, written}. `at` is null where the row has no time, and
 * `written` is the moment as the file states it, which is the same in any time zone.
 */
export function momentReader({ columnOf, need, text }, { dateCells, now }) {
  const { heading } = columnOf('date');
  const dates = new Map(
    [...new Set(dateCells)].map((cell) => [cell, splitDate(spellSerial(cell))]),
  );
  const readable = [...dates.values()].filter(Boolean);
  const possible = possibleOrders(readable, heading);
  const orderQuestion = possible.example && orderQuestionFor(possible);
  // Some programs write every plain date with a midnight after it.
  const hasClocks = readable.some(({ clock }) => clock && !MIDNIGHT.test(clock));
  const isInUtc = ['date', 'time'].some((role) => /\butc\b/.test(columnOf(role)?.words));
  const today = dayOf(now);

  function clockOf(row, date) {
    const cell = text(row, 'time');
    const beside = cell && (splitDate(cell)?.clock ?? cell);
    const within = hasClocks ? date.clock : '';
    // A date that names its zone is the whole moment.
    const source = offsetIn(within) === null ? beside || within : within;
    if (!source) return null;
    const clock = readClock(source);
    refuseIf(!clock, `${quoted(source)} is not a time of day.`);
    const offset = clock.offset ?? offsetIn(text(row, 'offset')) ?? (isInUtc ? 0 : null);
    return { ...clock, offset };
  }

  return (row) => {
    const cell = text(row, 'date');
    refuseIf(!cell, `${quoted(heading)} is blank.`);
    const date = dates.get(cell);
    const orderOf = () => (orderQuestion ? need(orderQuestion) : possible.orders[0].value);
    const day = date && dayIn(date, date.order ?? orderOf());
    refuseIf(!day, `${quoted(cell)} is not a date with a day, month and year.`);
    const clock = clockOf(row, date);
    const when = clock ? momentOf(day, clock) : { day, at: null };
    refuseIf(when.at > now || when.day > today, `${quoted(cell)} is in the future.`);
    return { ...when, written: `${day}T${clock?.time ?? '00:00'}:00Z` };
  };
}
