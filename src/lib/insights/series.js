import { toNumber } from '../numbers/exact';
import { writeTyped } from '../numbers/write';
import { dayOf } from '../time/days';
import { writeFullDay } from '../time/write';
import { MEASURES } from '../wellness/fields';
import { roughlyFromKg } from '../wellness/weight';

const MAX_READINGS_DRAWN = 90;
const AVERAGED_SLICES = 60;

/** Where a day is drawn: its noon, which no clock change skips or repeats. */
export const middleOf = (day) =>
  new Date(day.slice(0, 4), day.slice(5, 7) - 1, day.slice(8), 12).getTime();

/** For each measure, the entries that have it as points of {at, value}. */
export function readingsOf(entries) {
  const middles = entries.map(({ date }) => middleOf(date));
  const pointsOf = (measure) => {
    const points = [];
    for (let index = 0; index < entries.length; index++) {
      const value = entries[index][measure];
      if (value === null) continue;
      points.push({
        at: middles[index],
        value: typeof value === 'number' ? value : toNumber(value),
      });
    }
    return points;
  };
  return Object.fromEntries(MEASURES.map((measure) => [measure, pointsOf(measure)]));
}

export const inWeightUnit = (points, unit) =>
  unit === 'kg'
    ? points
    : points.map(({ at, value }) => ({ at, value: roughlyFromKg(value, unit) }));

export const writeReading = (value, unit) => writeTyped(value.toFixed(2), unit);

export const meanOf = (points) =>
  points.reduce((total, point) => total + point.value, 0) / points.length;
export const lowest = (points) => points.reduce((a, b) => (b.value < a.value ? b : a));
export const highest = (points) => points.reduce((a, b) => (b.value > a.value ? b : a));

/** A series in words, for under its chart and for screen readers. */
function describeSeries(points, unit) {
  const { at, value } = points.at(-1);
  const latest = `Latest ${writeReading(value, unit)} on ${writeFullDay(dayOf(at))}.`;
  if (points.length === 1) return latest;
  const [least, most] = [lowest(points).value, highest(points).value];
  return `${latest} Lowest ${writeReading(least)}, highest ${writeReading(most)}.`;
}

/** Points that are in order, in groups: one for each of `count` equal spans of the period that has any. */
function inSlices(points, { from, to }, count) {
  const slices = [];
  for (let slice = 1, start = 0; start < points.length; slice++) {
    const until = slice < count ? from + ((to - from) * slice) / count : Infinity;
    let end = start;
    while (end < points.length && points[end].at < until) end++;
    if (end > start) slices.push(points.slice(start, end));
    start = end;
  }
  return slices;
}

/** A series' {points, summary} to chart. Years of readings would blur, so they become averages. */
export function trendOf(points, period, unit) {
  const summary = describeSeries(points, unit);
  if (points.length <= MAX_READINGS_DRAWN) return { points, summary };
  return {
    points: inSlices(points, period, AVERAGED_SLICES).map((slice) => ({
      at: (slice[0].at + slice.at(-1).at) / 2,
      value: meanOf(slice),
    })),
    summary: `${summary} The line shows averages of nearby days.`,
  };
}
