import { instantOf } from '@/src/lib/time/days';
import { dateTicks } from './date-ticks';

test.each([
  ['2026-12-31', '31 Dec, 2 Jan, 4 Jan, 6 Jan'],
  ['2026-12-08', '9 Dec, 16 Dec, 23 Dec, 30 Dec, 6 Jan'],
  ['2026-01-20', 'Apr, Jul, Oct, 2027'],
  ['2017-01-08', '2018, 2020, 2022, 2024, 2026'],
])('from %s, the axis reads %s', (first, labels) => {
  const period = { from: instantOf(first), to: instantOf('2027-01-06', '23:59') };
  expect(dateTicks(period, 5).map(({ text }) => text)).toEqual(labels.split(', '));
});
