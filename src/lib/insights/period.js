import { addDays, dayOf, instantOf, MINUTE } from '../time/days';

export const RANGES = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 'all', label: 'All time' },
];

export const WEEK = 7;

const oldest = (table) => table.page(table.names[0])[0];

function firstDay(state, range, today) {
  if (range !== 'all') return addDays(today, 1 - range);
  const dose = oldest(state.doseLogs);
  const starts = [
    addDays(today, 1 - WEEK),
    dose && dayOf(dose.takenAt),
    oldest(state.wellnessEntries)?.date,
    oldest(state.reminders)?.date,
  ];
  return starts.filter(Boolean).sort()[0];
}

/** The records of a range that ends today. `from` and `to` are the instants at its two ends. */
export function periodOf(state, range, today) {
  const first = firstDay(state, range, today);
  const [from, to] = [instantOf(first), instantOf(addDays(today, 1)) - 1];
  const doses = state.doseLogs.between(from, to);
  return {
    from,
    to,
    doses,
    doseDays: [...new Set(doses.map(({ takenAt }) => dayOf(takenAt)))],
    entries: state.wellnessEntries.between(first, today),
    reminders: state.reminders.between(first, today),
  };
}

/** Where a day's reading is drawn: its noon, which no clock change skips or repeats. */
export const middleOf = (day) =>
  new Date(day.slice(0, 4), day.slice(5, 7) - 1, day.slice(8), 12).getTime();

/** The period up to the end of the current `minute`, which takes in a dose logged moments ago. */
export const untilNow = ({ from }, minute) => ({ from, to: minute + MINUTE - 1 });
