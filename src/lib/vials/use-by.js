import { mixed } from 'yup';
import { fail } from '../forms/inputs';
import { FIELDS } from '../numbers/fields';
import { entryOf, readNumber } from '../numbers/read';
import { addDays, isDay } from '../time/days';
import { writeFullDay } from '../time/write';
import { labelUseBy } from './opening';
import { earlierDay } from './stock';

const BLANK = { day: null, withinDays: null };

/** A use-by field's value: a date, or a number of days from mixing. The app proposes neither. */
export function entryOfUseBy(vial) {
  const days = vial?.useWithinDays ?? null;
  const day = vial && days === null ? labelUseBy(vial) : null;
  return { given: day ? 'date' : 'days', day: day ?? '', days: entryOf(days, 'days') };
}

/** Reads a use-by field as {day, withinDays}, each null if not given, or as {error}. */
export function readUseBy({ given, day, days }, mixedOn) {
  if (given === 'days') {
    const { status, value, message } = readNumber(days, FIELDS.useWithin);
    if (status === 'empty' || !isDay(mixedOn)) return BLANK;
    if (!value) return { error: message };
    return { day: addDays(mixedOn, value.valueOf()), withinDays: value.valueOf() };
  }
  if (!day) return BLANK;
  if (!isDay(day)) return { error: 'The use-by date needs a full date.' };
  if (day < mixedOn) return { error: 'The use-by date is before the day it was mixed.' };
  return { ...BLANK, day };
}

export function describeUseBy(day, printedExpiry) {
  if (!day) return 'Optional. Copy it from the label or leaflet.';
  const expiry = earlierDay(day, printedExpiry);
  return `Use by ${writeFullDay(expiry)}${expiry === day ? '' : ', the printed expiry'}.`;
}

/** A use-by field as an opening holds it. */
export function savedUseBy(entry, mixedOn) {
  const { day, withinDays } = readUseBy(entry, mixedOn);
  return { useBy: day, useWithinDays: withinDays };
}

/** A use-by field in a form's schema. `mixedOnIn(values)` gives the day that it counts from. */
export const inputOfUseBy = (mixedOnIn) =>
  mixed().test((entry, context) => {
    const { error } = readUseBy(entry, mixedOnIn(context.parent));
    return !error || fail(context, error);
  });
