import { exact } from '../numbers/exact';
import { writeTyped } from '../numbers/write';
import { dayOf } from '../time/days';
import { writeFullDay } from '../time/write';
import { roughlyFromKg } from '../wellness/weight';
import { middleOf } from './period';

const toNumber = (saved) => Number(saved) || exact(saved).valueOf();

/** One field of the entries that have it, as points of {at, value}. */
export const seriesOf = (entries, field) =>
  entries
    .filter((entry) => entry[field] != null)
    .map((entry) => ({ at: middleOf(entry.date), value: toNumber(entry[field]) }));

export const weightSeries = (entries, unit) =>
  seriesOf(entries, 'weightKg').map(({ at, value }) => ({ at, value: roughlyFromKg(value, unit) }));

export const writeReading = (value, unit) => writeTyped(value.toFixed(2), unit);

export const lowest = (points) => points.reduce((a, b) => (b.value < a.value ? b : a));
export const highest = (points) => points.reduce((a, b) => (b.value > a.value ? b : a));

/** A series in words, for under its chart and for screen readers. */
export function describeSeries(points, unit) {
  const { at, value } = points.at(-1);
  const latest = `Latest ${writeReading(value, unit)} on ${writeFullDay(dayOf(at))}.`;
  if (points.length === 1) return latest;
  const [least, most] = [lowest(points).value, highest(points).value];
  return `${latest} Lowest ${writeReading(least, unit)}, highest ${writeReading(most, unit)}.`;
}

/** Keeps the ends, and the lowest and highest point of each slice of time, so no peak is lost. */
export function thin(points, { from, to }, sliceCount) {
  if (points.length <= sliceCount) return points;
  const slices = [];
  for (const point of points) {
    (slices[Math.floor(((point.at - from) / (to - from)) * sliceCount)] ??= []).push(point);
  }
  const extremes = slices.flatMap((slice) => [lowest(slice), highest(slice)]);
  const kept = new Set([points[0], points.at(-1), ...extremes]);
  return points.filter((point) => kept.has(point));
}
