import { exact, toExactText } from '@/src/lib/numbers/exact';
import { refuseIf } from '@/src/lib/refusal';
import { dayOf, isDay } from '@/src/lib/time/days';
import { entryOn } from '@/src/lib/wellness/entries';
import {
  MEASURES,
  RATINGS,
  SCORES,
  SEVERITIES,
  SLEEP,
  WEIGHT_RANGE,
} from '@/src/lib/wellness/fields';
import { FUTURE_DATE } from '@/src/lib/wellness/form';
import { fromKg, toKg } from '@/src/lib/wellness/weight';
import { newId } from '../ids';
import { updateSettings } from './settings';

const isBlank = (entry) => !entry.symptoms?.length && MEASURES.every((name) => entry[name] == null);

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

/** Rewrites a date's one entry as `fieldsFrom(previous)`. An entry left blank is removed. */
function rewrite({ wellnessEntries }, date, now, fieldsFrom) {
  refuseIf(!isDay(date), 'The check-in needs a full date.');
  refuseIf(date > dayOf(now), FUTURE_DATE);
  const previous = entryOn(wellnessEntries, date);
  const entry = { ...fieldsFrom(previous), id: previous?.id ?? newId(), date };
  check(entry);
  const blank = isBlank(entry);
  refuseIf(blank && !previous, 'Fill in at least one field.');
  const change = { remove: previous ? [previous] : [], add: blank ? [] : [entry] };
  return { wellnessEntries: wellnessEntries.change(change), result: { removed: blank } };
}

function savedWeight(weight, unit, previous) {
  if (weight == null) return null;
  // A weight shown rounded in the other unit must not drift when it is saved untouched.
  const untouched = previous?.weightKg && fromKg(previous.weightKg, unit).equals(exact(weight));
  return untouched ? previous.weightKg : toExactText(toKg(weight, unit));
}

/** Replaces the date's entry, and remembers the unit that its weight was given in. */
export function saveCheckIn(state, input, now) {
  const { date, weight, weightUnit = state.settings.weightUnit, sleepHours, ...fields } = input;
  return {
    ...updateSettings(state, { weightUnit }),
    ...rewrite(state, date, now, (previous) => ({
      ...fields,
      weightKg: savedWeight(weight, weightUnit, previous),
      sleepHours: toExactText(sleepHours),
    })),
  };
}

/** Sets some ratings on today's entry, and keeps its other fields. */
export const rateToday = (state, ratings, now) =>
  rewrite(state, dayOf(now), now, (previous) => ({ ...previous, ...ratings }));
