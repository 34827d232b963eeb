import { writeTyped } from '../numbers/write';
import { RATINGS } from '../wellness/fields';
import { roughlyFromKg } from '../wellness/weight';
import { meanOf, valuesOf, writeReading } from './series';

function average(entries, field, unit) {
  const values = valuesOf(entries, field);
  return values.length ? writeTyped(meanOf(values).toFixed(1), unit) : null;
}

function weightChange(entries, unit) {
  const weights = valuesOf(entries, 'weightKg');
  if (weights.length < 2) return null;
  const change = roughlyFromKg(weights.at(-1) - weights[0], unit);
  return `${change > 0 ? '+' : ''}${writeReading(change, unit)}`;
}

function scheduledTaken(reminders) {
  const settled = reminders.filter(({ status }) => status !== 'pending');
  const taken = settled.filter(({ status }) => status === 'completed');
  return settled.length ? `${writeTyped(taken.length)} of ${writeTyped(settled.length)}` : null;
}

/** A period's figures as [label, text], less those that it has no data for. */
export const statisticsOf = ({ doses, doseDays, entries, reminders }, weightUnit) =>
  [
    ['Doses logged', writeTyped(doses.length)],
    ['Days with a dose', writeTyped(doseDays.length)],
    ['Scheduled doses taken', scheduledTaken(reminders)],
    ['Check-ins', writeTyped(entries.length)],
    ['Weight change', weightChange(entries, weightUnit)],
    ['Average sleep', average(entries, 'sleepHours', 'hours')],
    ...Object.entries(RATINGS).map(([field, label]) => [
      `Average ${label.toLowerCase()}`,
      average(entries, field, 'of 5'),
    ]),
  ].filter(([, text]) => text !== null);
