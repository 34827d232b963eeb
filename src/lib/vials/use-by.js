import { mixed } from 'yup';
import { fail } from '../forms/inputs';
import { FIELDS } from '../numbers/fields';
import { entryOf, readNumber } from '../numbers/read';
import { addDays, isDay } from '../time/days';

/** A use-by field's value: a date, or a number of days from mixing. The app proposes neither. */
export const entryOfUseBy = (day) => ({
  given: day ? 'date' : 'days',
  day: day ?? '',
  days: entryOf(null, 'days'),
});

/** Reads a use-by field as {day}, null if blank, or as {error}. */
export function readUseBy({ given, day, days }, mixedOn) {
  if (given === 'days') {
    const { status, value, message } = readNumber(days, FIELDS.useWithin);
    if (status === 'empty' || !isDay(mixedOn)) return { day: null };
    return value ? { day: addDays(mixedOn, value.valueOf()) } : { error: message };
  }
  if (!day) return { day: null };
  if (!isDay(day)) return { error: 'The use-by date needs a full date.' };
  return day < mixedOn ? { error: 'The use-by date is before the day it was mixed.' } : { day };
}

/** A use-by field in a form's schema. `mixedOnIn(values)` gives the day that it counts from. */
export const inputOfUseBy = (mixedOnIn) =>
  mixed().test((entry, context) => {
    const { error } = readUseBy(entry, mixedOnIn(context.parent));
    return !error || fail(context, error);
  });
