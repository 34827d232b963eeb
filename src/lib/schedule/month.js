import { addDays, daysBetween, instantOf, monthOf, weekdayOf } from '../time/days';
import { weekdaysInOrder } from '../time/habits';
import { unstoredOn } from './agenda';
import { isPending } from './pending';
import { activeProtocols } from './protocols';

/** A month is "YYYY-MM". */
export const firstOf = (month) => `${month}-01`;
export const nextMonth = (month) => monthOf(addDays(firstOf(month), 31));
export const previousMonth = (month) => monthOf(addDays(firstOf(month), -1));

export const dosesOn = (state, day) =>
  state.doseLogs.between(instantOf(day), instantOf(addDays(day, 1)) - 1);

/** A reminder's status as it is shown, where a pending one whose time has come is "due". */
export const shownStatus = (reminder, now) =>
  isPending(reminder) && reminder.dueAt <= now ? 'due' : reminder.status;

/** The ids of the doses that completed a reminder of this month or the two beside it. */
function answeringDoses({ reminders }, month) {
  const near = [previousMonth(month), month, nextMonth(month)].flatMap((m) => reminders.page(m));
  return new Set(near.map(({ doseLogId }) => doseLogId));
}

/**
 * A month's weeks, each of seven {day, statuses}, or null outside the month. A dose that completed
 * a reminder is ticked on that reminder's day alone, and any other dose on its own day.
 */
export function monthGrid(state, month, now) {
  const [first, after] = [firstOf(month), firstOf(nextMonth(month))];
  const protocols = activeProtocols(state);
  const reminders = state.reminders.page(month);
  const answering = answeringDoses(state, month);
  const extras = state.doseLogs
    .between(instantOf(first), instantOf(after) - 1)
    .filter(({ id }) => !answering.has(id));

  const cells = Array(weekdaysInOrder().indexOf(weekdayOf(first))).fill(null);
  for (let index = 0; index < daysBetween(first, after); index++) {
    const day = addDays(first, index);
    const [start, end] = [instantOf(day), instantOf(addDays(day, 1))];
    const stored = reminders.filter(({ date }) => date === day);
    const statuses = [...stored, ...unstoredOn(protocols, { day, stored }, now)].map((each) =>
      shownStatus(each, now),
    );
    const hasExtra = extras.some(({ takenAt }) => takenAt >= start && takenAt < end);
    cells.push({ day, statuses: [...new Set(hasExtra ? ['completed', ...statuses] : statuses)] });
  }
  return Array.from({ length: Math.ceil(cells.length / 7) }, (_, week) =>
    Array.from({ length: 7 }, (__, weekday) => cells[week * 7 + weekday] ?? null),
  );
}
