import { writeTyped } from '../numbers/write';
import { RATINGS } from '../wellness/fields';
import { roughlyFromKg } from '../wellness/weight';
import { meanOf, writeReading } from './series';

const average = (points, unit) =>
  points.length ? writeTyped(meanOf(points).toFixed(1), unit) : null;

export function weightChange(weights, unit) {
  if (weights.length < 2) return null;
  const change = Number(roughlyFromKg(weights.at(-1).value - weights[0].value, unit).toFixed(2));
  return `${change > 0 ? '+' : ''}${writeReading(change, unit)}`;
}

function scheduledTaken(outcomes) {
  const [settled, taken] = outcomes.reduce(([a, b], [c, d]) => [a + c, b + d], [0, 0]);
  return settled ? `${writeTyped(taken)} of ${writeTyped(settled)}` : null;
}

/** A period's figures as [label, text], less those that it has no data for. */
export const statisticsOf = ({ doses, doseDays, checkIns, readings, outcomes }, weightUnit) =>
  [
    ['Doses logged', writeTyped(doses.length)],
    ['Days with a dose', writeTyped(doseDays.length)],
    ['Scheduled doses taken', scheduledTaken(outcomes)],
    ['Check-ins', writeTyped(checkIns)],
    ['Weight change', weightChange(readings.weightKg, weightUnit)],
    ['Average sleep', average(readings.sleepHours, 'hours')],
    ...Object.entries(RATINGS).map(([field, label]) => [
      `Average ${label.toLowerCase()}`,
      average(readings[field], 'of 5'),
    ]),
  ].filter(([, text]) => text !== null);
