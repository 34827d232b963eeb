import { convert, wholeAmount } from '../draw/amounts';
import { writeHalfLife } from '../library/reference';
import { exact } from '../numbers/exact';
import { writeDerived, writeTyped } from '../numbers/write';
import { HOUR } from '../time/days';
import { highest } from './series';

export const MODEL_LABEL = 'Educational model — not medical advice';

const SAMPLES = 300;
// After this many half-lives, less than a trillionth of a dose is left.
const HALF_LIVES_REMEMBERED = 40;
// A range in which under this share of the last dose is left has nothing to draw.
const TRACE = 1e-4;
const MAX_RISES_DRAWN = 45;
const MAX_OUTLINE_SLICES = 70;

const isSameSize = (a, b) =>
  a.amount === b.amount && a.unit === b.unit && a.part === b.part && a.iuPerMg === b.iuPerMg;

/** The doses that can be stated in `unit`, as {at, amount}. */
function inUnit(logs, peptide, unit) {
  const doses = [];
  let last = {};
  let amount;
  for (const log of logs) {
    // Years of doses repeat the one before, and exact conversion is slow.
    if (!isSameSize(log, last)) {
      amount = convert(wholeAmount(log, peptide.parts), log.unit, unit, log.iuPerMg)?.valueOf();
      last = log;
    }
    if (amount !== undefined) doses.push({ at: log.takenAt, amount });
  }
  return doses;
}

/**
 * Calls `visit(at, value)` with Σ dose × 0.5^(t/h) at even steps, and just before and at each dose,
 * so every peak is true. It answers the last value.
 */
function traceLevels(doses, halfLife, { from, to }, visit) {
  let [lastAt, lastValue] = [-Infinity, 0];
  const levelAt = (at) => lastValue * 0.5 ** ((at - lastAt) / halfLife);
  let next = 0;
  for (let step = 0; step <= SAMPLES; step++) {
    const at = from + ((to - from) * step) / SAMPLES;
    for (; doses[next]?.at <= at; next++) {
      const before = levelAt(doses[next].at);
      lastAt = doses[next].at;
      lastValue = before + doses[next].amount;
      if (lastAt < from) continue;
      visit(lastAt, before);
      visit(lastAt, lastValue);
    }
    visit(at, levelAt(at));
  }
  return levelAt(to);
}

const plotInto = (points) => (at, value) => points.push({ at, value });

/** Keeps each slice of time as its peak, with the `low` that it falls to. A slice spans several doses. */
function outlineInto(points, { from, to }, rises) {
  const slices = Math.min(Math.floor(rises / 2), MAX_OUTLINE_SLICES);
  return (at, value) => {
    const index = Math.min(Math.floor(((at - from) / (to - from)) * slices), slices - 1);
    const slice = (points[index] ??= { at, value, low: value });
    if (value > slice.value) Object.assign(slice, { at, value });
    if (value < slice.low) slice.low = value;
  };
}

/**
 * A peptide's modelled amount over time as {points, isOutline, latest, unit, leftOut}; null with no
 * half-life. Where doses lie too close to tell apart, the points are an outline.
 */
export function halfLifeCurve(doseLogs, peptide, period) {
  if (peptide.halfLifeHours == null) return null;
  const halfLife = exact(peptide.halfLifeHours).valueOf() * HOUR;
  const logs = doseLogs
    .between(Math.max(0, period.from - halfLife * HALF_LIVES_REMEMBERED), period.to)
    .filter((log) => log.peptideId === peptide.id);
  const unit = logs.findLast((log) => log.unit !== 'IU')?.unit ?? 'IU';
  const doses = inUnit(logs, peptide, unit);
  const firstRise = doses.findIndex(({ at }) => at >= period.from);
  const rises = firstRise < 0 ? 0 : doses.length - firstRise;
  const isOutline = rises > MAX_RISES_DRAWN;
  const points = [];
  const visit = isOutline ? outlineInto(points, period, rises) : plotInto(points);
  const latest = traceLevels(doses, halfLife, period, visit);
  return {
    points: highest(points).value > TRACE * doses.at(-1)?.amount ? points : [],
    isOutline,
    latest,
    unit,
    leftOut: logs.length - doses.length,
  };
}

export function describeCurve({ points, isOutline, latest, unit }, peptide) {
  const write = (value) => writeDerived(value.toPrecision(12), unit, 3);
  const halfLife = writeHalfLife(exact(peptide.halfLifeHours).valueOf());
  const peak = highest(points).value;
  const now = latest < TRACE * peak ? 'next to nothing' : write(latest);
  const figures = `With a half-life of ${halfLife}, the model gives ${now} now and ${write(peak)} at its highest.`;
  return isOutline
    ? `${figures} The line joins the peaks, and the shade reaches the lows.`
    : figures;
}

export const describeLeftOut = ({ leftOut, unit }) =>
  `Leaves out ${writeTyped(leftOut, 'doses')} in IU that cannot be converted to ${unit}.`;
