import { addDays, dayOf, HOUR, instantOf, MINUTE } from '../time/days';
import { readingsOf } from './series';
import { symptomsOf } from './symptoms';

export const RANGES = [
  { value: 'week', label: '7 days', days: 7 },
  { value: 'month', label: '30 days', days: 30 },
  { value: 'quarter', label: '90 days', days: 90 },
  { value: 'all', label: 'All time', days: null },
];

const USUAL_RANGE = RANGES[1];
export const WEEK = RANGES[0];

export const rangeById = (id) => RANGES.find(({ value }) => value === id) ?? USUAL_RANGE;

const oldest = (table) => table.page(table.names[0])[0];

/** The day on which a range that ends today begins. */
export function firstDay(state, range, today) {
  if (range.days) return addDays(today, 1 - range.days);
  const dose = oldest(state.doseLogs);
  const starts = [
    addDays(today, 1 - WEEK.days),
    dose && dayOf(dose.takenAt),
    oldest(state.wellnessEntries)?.date,
    oldest(state.reminders)?.date,
  ];
  return starts.filter(Boolean).sort()[0];
}

/** The noon of each day that has one of these doses, which are in order. */
function middaysOf(doses) {
  const middays = [];
  for (const { takenAt } of doses) {
    // A dose that close to the last noon is on the same day, even across a clock change.
    if (takenAt - middays.at(-1) < 10 * HOUR) continue;
    const midday = new Date(takenAt).setHours(12, 0, 0, 0);
    if (midday !== middays.at(-1)) middays.push(midday);
  }
  return middays;
}

/** The records from one day to another. `from` and `to` are the instants at the two ends. */
export function periodBetween(state, first, last) {
  const [from, to] = [instantOf(first), instantOf(addDays(last, 1)) - 1];
  const doses = state.doseLogs.between(from, to);
  const entries = state.wellnessEntries.between(first, last);
  return {
    from,
    to,
    doses,
    doseDays: middaysOf(doses),
    readings: readingsOf(entries),
    symptoms: symptomsOf(entries),
    checkIns: entries.length,
    outcomes: state.reminders.talliesBetween(first, last),
  };
}

export const periodOf = (state, range, today) =>
  periodBetween(state, firstDay(state, range, today), today);

/** The period up to the end of the current `minute`, which takes in a dose logged moments ago. */
export const untilNow = ({ from }, minute) => ({ from, to: minute + MINUTE - 1 });
