import { TABLES } from '@/src/store/schema';
import { Table } from '@/src/store/table';
import { START } from '@/test/tracker';
import { DAY, HOUR } from '../time/days';
import { describeCurve, halfLifeCurve } from './half-life';
import { highest } from './series';

const tableOf = (logs) =>
  new Table(TABLES.doseLogs).change({
    add: logs.map((log, index) => ({ id: `${index}`, peptideId: 'p', unit: 'mg', ...log })),
  });
const peptide = (halfLifeHours) => ({ id: 'p', halfLifeHours, parts: [] });
const lastDays = (days) => ({ from: START - days * DAY, to: START });

const LOGS = Array.from({ length: 200 }, (_, index) => ({
  takenAt: START - index * 17 * HOUR - 12_345,
  amount: `${1 + (index % 3)}`,
}));

test.each([8 / 60, 2.4, 13, 168])('equals the sum of doses for a %d hour half-life', (hours) => {
  const { points } = halfLifeCurve(tableOf(LOGS), peptide(`${hours}`), lastDays(30));
  // Of two points at one instant, the first is the foot of the dose's rise.
  for (const { at, value } of points.filter((point, i) => points[i + 1]?.at !== point.at)) {
    const expected = LOGS.filter(({ takenAt }) => takenAt <= at)
      .map(({ amount, takenAt }) => amount * 0.5 ** ((at - takenAt) / HOUR / hours))
      .reduce((a, b) => a + b);
    expect(value).toBeCloseTo(expected, 8);
  }
});

test.each([90, 365, 3650])(
  'an 8 minute peak keeps its height in the outline of %d days',
  (days) => {
    const { points: outline } = halfLifeCurve(tableOf(LOGS), peptide('2/15'), lastDays(days));
    expect(outline.length).toBeLessThanOrEqual(70);
    expect(highest(outline).value).toBeCloseTo(3, 8);
    expect(outline.at(-1).low).toBeCloseTo(0, 8);
  },
);

test('a dose that has long worn off draws nothing, or reads as next to nothing', () => {
  const logs = tableOf([{ takenAt: START - 10 * DAY, amount: '1' }]);
  expect(halfLifeCurve(logs, peptide('4'), lastDays(7)).points).toEqual([]);
  expect(describeCurve(halfLifeCurve(logs, peptide('4'), lastDays(30)), peptide('4'))).toBe(
    'With a half-life of about 4 hours, the model gives next to nothing now and 1 mg at its highest.',
  );
});

test('sums in one unit, and counts the IU doses that it cannot convert', () => {
  const logs = tableOf([
    { takenAt: START, amount: '3', unit: 'IU' },
    { takenAt: START, amount: '3', unit: 'IU', iuPerMg: '3' },
    { takenAt: START, amount: '500', unit: 'mcg' },
    { takenAt: START, amount: '1' },
  ]);
  const curve = halfLifeCurve(logs, peptide('4'), lastDays(7));
  expect([curve.latest, curve.unit, curve.leftOut]).toEqual([2.5, 'mg', 1]);
});

test('there is no curve without a half-life', () => {
  expect(halfLifeCurve(tableOf(LOGS), peptide(null), lastDays(7))).toBeNull();
});
