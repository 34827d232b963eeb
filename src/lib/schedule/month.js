import { addDays, daysBetween, instantOf, monthOf, weekdayOf } from '../time/days';
import { unstoredOn } from './agenda';
import { activeProtocols } from './protocols';

/** A month is "YYYY-MM". */
export const firstOf = (month) => `${month}-01`;
export const nextMonth = (month) => monthOf(addDays(firstOf(month), 31));
export const previousMonth = (month) => monthOf(addDays(firstOf(month), -1));

export const dosesOn = (state, day) =>
  state.doseLogs.between(instantOf(day), instantOf(addDays(day, 1)) - 1);

/** A dose has a dot of its own only where no reminder of its protocol speaks for that day. */
function statusesOf(reminders, doses) {
  const unscheduled = doses.some(
    ({ protocolId }) => !protocolId || reminders.every((each) => each.protocolId !== protocolId),
  );
  const statuses = reminders.map(({ status }) => status);
  return [...new Set(unscheduled ? ['completed', ...statuses] : statuses)];
}

/** A month's weeks from Monday, each of seven {day, statuses}, or null outside the month. */
export function monthGrid(state, month) {
  const [first, after] = [firstOf(month), firstOf(nextMonth(month))];
  const protocols = activeProtocols(state);
  const stored = state.reminders.page(month);
  const doses = state.doseLogs.between(instantOf(first), instantOf(after) - 1);

  const cells = Array((weekdayOf(first) + 6) % 7).fill(null);
  for (let index = 0; index < daysBetween(first, after); index++) {
    const day = addDays(first, index);
    const [start, end] = [instantOf(day), instantOf(addDays(day, 1))];
    const statuses = statusesOf(
      [...stored.filter(({ date }) => date === day), ...unstoredOn(protocols, day)],
      doses.filter(({ takenAt }) => takenAt >= start && takenAt < end),
    );
    cells.push({ day, statuses });
  }
  return Array.from({ length: Math.ceil(cells.length / 7) }, (_, week) =>
    Array.from({ length: 7 }, (__, weekday) => cells[week * 7 + weekday] ?? null),
  );
}
