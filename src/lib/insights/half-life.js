import { convert, wholeAmount } from '../doses/amounts';
import { exact } from '../numbers/exact';
import { writeDerived, writeTyped } from '../numbers/write';
import { HOUR } from '../time/days';
import { highest } from './series';

export const MODEL_LABEL = 'Educational model — not medical advice';

const SAMPLES = 300;
// After this many half-lives, less than a trillionth of a dose is left.
const HALF_LIVES_REMEMBERED = 40;

/** The doses that can be stated in `unit`, as {at, amount}. */
function inUnit(logs, peptide, unit) {
  const known = new Map();
  return logs.flatMap((log) => {
    // Years of doses repeat a few amounts, and exact conversion is slow.
    const key = `${log.amount} ${log.unit} ${log.part} ${log.iuPerMg}`;
    if (!known.has(key)) {
      const amount = convert(wholeAmount(log, peptide.parts), log.unit, unit, log.iuPerMg);
      known.set(key, amount?.valueOf());
    }
    return known.get(key) === undefined ? [] : { at: log.takenAt, amount: known.get(key) };
  });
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

/** A peptide's modelled amount over time as {points, unit, leftOut}; null with no half-life. */
export function halfLifeCurve(doseLogs, peptide, { from, to }) {
  if (peptide.halfLifeHours == null) return null;
  const halfLife = exact(peptide.halfLifeHours).valueOf() * HOUR;
  const logs = doseLogs
    .between(Math.max(0, from - halfLife * HALF_LIVES_REMEMBERED), to)
    .filter((log) => log.peptideId === peptide.id);
  const unit = logs.findLast((log) => log.unit !== 'IU')?.unit ?? 'IU';
  const doses = inUnit(logs, peptide, unit);
  const points = doses.length ? levels(doses, halfLife, from, to) : [];
  return { points, unit, leftOut: logs.length - doses.length };
}

export function describeCurve({ points, unit }, peptide) {
  const write = ({ value }) => writeDerived(value.toFixed(4), unit, 3);
  const halfLife = writeDerived(peptide.halfLifeHours, 'hours');
  const [now, peak] = [write(points.at(-1)), write(highest(points))];
  return `With a half-life of ${halfLife}, the model gives ${now} now and ${peak} at its highest.`;
}

export const describeLeftOut = ({ leftOut, unit }) =>
  `Leaves out ${writeTyped(leftOut, 'doses')} in IU that cannot be converted to ${unit}.`;
