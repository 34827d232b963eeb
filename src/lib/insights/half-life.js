import { convert, wholeAmount } from '../draw/amounts';
import { writeHalfLife } from '../library/reference';
import { exact } from '../numbers/exact';
import { writeDerived, writeTyped } from '../numbers/write';
import { HOUR } from '../time/days';
import { highest, inSlices, lowest } from './series';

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

/** Σ dose × 0.5^(t/h) at even steps, and just before and at each dose, so every peak is true. */
function levels(doses, halfLife, from, to) {
  const points = [];
  let last = { at: -Infinity, value: 0 };
  const levelAt = (at) => ({ at, value: last.value * 0.5 ** ((at - last.at) / halfLife) });
  let next = 0;
  for (let step = 0; step <= SAMPLES; step++) {
    const at = from + ((to - from) * step) / SAMPLES;
    for (; doses[next]?.at <= at; next++) {
      const before = levelAt(doses[next].at);
      last = { at: before.at, value: before.value + doses[next].amount };
      if (last.at >= from) points.push(before, last);
    }
    points.push(levelAt(at));
  }
  return points;
}

/** Each slice of time as its peak, with the `low` that it falls to. A slice spans several doses. */
const outlineOf = (points, period, rises) =>
  inSlices(points, period, Math.min(Math.floor(rises / 2), MAX_OUTLINE_SLICES)).map((slice) => ({
    ...highest(slice),
    low: lowest(slice).value,
  }));

/**
 * A peptide's modelled amount over time as {points, outline, unit, leftOut}; null with no half-life.
 * Where doses lie too close to tell apart, there is an `outline` to draw in place of the points.
 */
export function halfLifeCurve(doseLogs, peptide, { from, to }) {
  if (peptide.halfLifeHours == null) return null;
  const halfLife = exact(peptide.halfLifeHours).valueOf() * HOUR;
  const logs = doseLogs
    .between(Math.max(0, from - halfLife * HALF_LIVES_REMEMBERED), to)
    .filter((log) => log.peptideId === peptide.id);
  const unit = logs.findLast((log) => log.unit !== 'IU')?.unit ?? 'IU';
  const doses = inUnit(logs, peptide, unit);
  const points = levels(doses, halfLife, from, to);
  const rises = doses.filter(({ at }) => at >= from).length;
  return {
    points: highest(points).value > TRACE * doses.at(-1)?.amount ? points : [],
    outline: rises > MAX_RISES_DRAWN ? outlineOf(points, { from, to }, rises) : null,
    unit,
    leftOut: logs.length - doses.length,
  };
}

export function describeCurve({ points, outline, unit }, peptide) {
  const write = ({ value }) => writeDerived(value.toPrecision(12), unit, 3);
  const halfLife = writeHalfLife(exact(peptide.halfLifeHours).valueOf());
  const [latest, peak] = [points.at(-1), highest(points)];
  const now = latest.value < TRACE * peak.value ? 'next to nothing' : write(latest);
  const figures = `With a half-life of ${halfLife}, the model gives ${now} now and ${write(peak)} at its highest.`;
  return outline ? `${figures} The line joins the peaks, and the shade reaches the lows.` : figures;
}

export const describeLeftOut = ({ leftOut, unit }) =>
  `Leaves out ${writeTyped(leftOut, 'doses')} in IU that cannot be converted to ${unit}.`;
