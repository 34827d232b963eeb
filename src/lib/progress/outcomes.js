import { dayOfMonth } from '../time/days';

export const OUTCOME = { none: '-', kept: 'k', pending: 'p', missed: 'm' };

const WORST_LAST = [OUTCOME.none, OUTCOME.kept, OUTCOME.pending, OUTCOME.missed];

/** One letter for each day of a month of reminders, so that a streak never reads the reminders. */
export function dayOutcomes(reminders) {
  const ranks = Array(31).fill(0);
  for (const { date, status } of reminders) {
    const index = dayOfMonth(date) - 1;
    ranks[index] = Math.max(ranks[index], WORST_LAST.indexOf(OUTCOME[status] ?? OUTCOME.kept));
  }
  return ranks.map((rank) => WORST_LAST[rank]).join('');
}

/** [how many are settled, how many of those were taken] */
export const countOutcomes = (reminders) => [
  reminders.filter(({ status }) => status !== 'pending').length,
  reminders.filter(({ status }) => status === 'completed').length,
];
