import { periodBetween, rangeById } from '../insights/period';
import { writeTyped } from '../numbers/write';
import { isDay } from '../time/days';

export const SUMMARY_RANGES = [
  rangeById('month'),
  rangeById('quarter'),
  { value: 'year', label: '1 year', days: 365 },
  { ...rangeById('all'), label: 'All' },
];

function problemOf(day, latest, tooLate) {
  if (!isDay(day)) return 'This needs a full date.';
  return isDay(latest) && day > latest ? tooLate : null;
}

/** What is wrong with each end of a range of days, or null. */
export const problemsOf = ({ first, last }, today) => ({
  first: problemOf(first, last, 'The range cannot start after it ends.'),
  last: problemOf(last, today, 'The range cannot end in the future.'),
});

/** "13 doses and 40 check-ins". */
export function writeContents(state, { first, last }) {
  const { doses, checkIns } = periodBetween(state, first, last);
  return `${writeTyped(doses.length, 'doses')} and ${writeTyped(checkIns, 'check-ins')}`;
}
