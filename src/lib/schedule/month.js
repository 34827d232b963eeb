import { addDays, instantOf, monthOf, weekdayOf } from '../time/days';
import { agendaOn } from './agenda';

export const firstOfNextMonth = (day) => `${monthOf(addDays(`${monthOf(day)}-01`, 31))}-01`;
export const firstOfLastMonth = (day) => `${monthOf(addDays(`${monthOf(day)}-01`, -1))}-01`;

export const dosesOn = (state, day) =>
  state.doseLogs.between(instantOf(day), instantOf(addDays(day, 1)) - 1);

function statusesOn(state, day) {
  const statuses = agendaOn(state, day).map(({ status }) => status);
  return [...new Set(dosesOn(state, day).length ? ['completed', ...statuses] : statuses)];
}

/** A month's weeks from Monday, each of seven {day, statuses}, or null outside the month. */
export function monthGrid(state, anyDay) {
  const first = `${monthOf(anyDay)}-01`;
  const lead = (weekdayOf(first) + 6) % 7;
  const cell = (index) => {
    const day = addDays(first, index - lead);
    return monthOf(day) === monthOf(first) ? { day, statuses: statusesOn(state, day) } : null;
  };
  const weeks = Array.from({ length: 6 }, (_, week) =>
    Array.from({ length: 7 }, (__, weekday) => cell(week * 7 + weekday)),
  );
  return weeks.filter((week) => week.some(Boolean));
}
