import { exact } from '../numbers/exact';
import { writeTyped } from '../numbers/write';
import { dayOf } from '../time/days';
import { writeFullDay } from '../time/write';
import { roughlyFromKg } from '../wellness/weight';
import { middleOf } from './period';

const toNumber = (saved) => Number(saved) || exact(saved).valueOf();

const MAX_READINGS_DRAWN = 90;
const AVERAGED_SLICES = 60;

export const meanOf = (values) => values.reduce((a, b) => a + b) / values.length;

export const valuesOf = (entries, field) =>
  entries.filter((entry) => entry[field] != null).map((entry) => toNumber(entry[field]));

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
function describeSeries(points, unit) {
  const { at, value } = points.at(-1);
  const latest = `Latest ${writeReading(value, unit)} on ${writeFullDay(dayOf(at))}.`;
  if (points.length === 1) return latest;
  const [least, most] = [lowest(points).value, highest(points).value];
  return `${latest} Lowest ${writeReading(least, unit)}, highest ${writeReading(most, unit)}.`;
}

function inSlices(points, { from, to }, count) {
  const slices = [];
  for (const point of points) {
    (slices[Math.floor(((point.at - from) / (to - from)) * count)] ??= []).push(point);
  }
  return slices.filter(Boolean);
}

/** Keeps the ends, and the lowest and highest point of each slice of time, so no peak is lost. */
export function thin(points, period, sliceCount) {
  if (points.length <= sliceCount) return points;
  const extremes = inSlices(points, period, sliceCount).flatMap((slice) =>
    [lowest(slice), highest(slice)].sort((a, b) => a.at - b.at),
  );
  return [points[0], ...extremes, points.at(-1)];
}

/** A series' {points, summary} to chart. Years of readings would blur, so they become averages. */
export function trendOf(points, period, unit) {
  const summary = describeSeries(points, unit);
  if (points.length <= MAX_READINGS_DRAWN) return { points, summary };
  return {
    points: inSlices(points, period, AVERAGED_SLICES).map((slice) => ({
      at: meanOf(slice.map(({ at }) => at)),
      value: meanOf(slice.map(({ value }) => value)),
    })),
    summary: `${summary} The line shows averages of nearby days.`,
  };
}
