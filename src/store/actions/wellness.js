import { exact, toExactText } from '@/src/lib/numbers/exact';
import { refuseIf } from '@/src/lib/refusal';
import { dayOf, isDay } from '@/src/lib/time/days';
import { entryOn, isBlankEntry } from '@/src/lib/wellness/entries';
import {
  FUTURE_DATE,
  RATINGS,
  SCORES,
  SEVERITIES,
  SLEEP,
  WEIGHT_RANGE,
} from '@/src/lib/wellness/fields';
import { fromKg, toKg } from '@/src/lib/wellness/weight';
import { newId } from '../ids';
import { updateSettings } from './settings';

function refuseOutside(value, [least, most], label, unit) {
  const outside = value != null && (exact(value).lt(least) || exact(value).gt(most));
  refuseIf(outside, `${label} must be from ${least} to ${most} ${unit}.`);
}

function check(entry) {
  refuseOutside(entry.weightKg, WEIGHT_RANGE.kg, 'Weight', 'kg');
  refuseOutside(entry.sleepHours, SLEEP.range, SLEEP.label, 'hours');
  for (const [name, label] of Object.entries(RATINGS)) {
    refuseIf(entry[name] != null && !SCORES.includes(entry[name]), `${label} must be from 1 to 5.`);
  }
  for (const { tag, severity } of entry.symptoms ?? []) {
    refuseIf(!SEVERITIES.some(({ value }) => value === severity), `${tag} needs a severity.`);
  }
}

/** Sets some fields on a date's one entry, and keeps the others. An entry left blank is removed. */
export function setCheckIn({ wellnessEntries }, { date, ...fields }, now) {
  refuseIf(!isDay(date), 'The check-in needs a full date.');
  refuseIf(date > dayOf(now), FUTURE_DATE);
  const previous = entryOn(wellnessEntries, date);
  const entry = { id: newId(), ...previous, ...fields, date };
  check(entry);
  const blank = isBlankEntry(entry);
  refuseIf(blank && !previous, 'Fill in at least one field.');
  const change = { remove: previous ? [previous] : [], add: blank ? [] : [entry] };
  return { wellnessEntries: wellnessEntries.change(change), result: { removed: blank } };
}

export function weightToSave(weight, unit, previous) {
  if (weight == null) return null;
  // A weight shown rounded in the other unit must not drift when it is saved untouched.
  const untouched = previous?.weightKg && fromKg(previous.weightKg, unit).equals(exact(weight));
  return untouched ? previous.weightKg : toExactText(toKg(weight, unit));
}

/** The same with a `weight` in `weightUnit`, which is remembered. */
export function saveCheckIn(state, input, now) {
  const { weight, weightUnit = state.settings.weightUnit, ...fields } = input;
  if (weight !== undefined) {
    fields.weightKg = weightToSave(weight, weightUnit, entryOn(state.wellnessEntries, input.date));
  }
  return { ...updateSettings(state, { weightUnit }), ...setCheckIn(state, fields, now) };
}

export const rateToday = (state, ratings, now) =>
  setCheckIn(state, { ...ratings, date: dayOf(now) }, now);
