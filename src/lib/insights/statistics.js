import { writeTyped } from '../numbers/write';
import { RATINGS } from '../wellness/fields';
import { seriesOf, weightSeries, writeReading } from './series';

function average(entries, field, unit) {
  const points = seriesOf(entries, field);
  if (!points.length) return null;
  const mean = points.reduce((total, { value }) => total + value, 0) / points.length;
  return writeTyped(mean.toFixed(1), unit);
}

function weightChange(entries, unit) {
  const points = weightSeries(entries, unit);
  if (points.length < 2) return null;
  const change = points.at(-1).value - points[0].value;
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
