import { object } from 'yup';
import { dayInput, numberInput } from '../forms/inputs';
import { entryOf } from '../numbers/read';
import { entryOn } from './entries';
import { SLEEP, WEIGHT } from './fields';
import { fromKg } from './weight';

export const FUTURE_DATE = 'A check-in cannot be in the future.';

// Its context is {today}.
export const checkInSchema = object({
  date: dayInput('Date').test(
    'past',
    FUTURE_DATE,
    (date, { options }) => date <= options.context.today,
  ),
  weight: numberInput(WEIGHT, { optional: true }),
  sleep: numberInput(SLEEP, { optional: true }),
});

export function checkInValues(
  { wellnessEntries, settings },
  date,
  weightUnit = settings.weightUnit,
) {
  const entry = entryOn(wellnessEntries, date) ?? {};
  const { weightKg, sleepHours, mood = null, energy = null, sleepQuality = null } = entry;
  return {
    date,
    weight: entryOf(weightKg && fromKg(weightKg, weightUnit), weightUnit),
    sleep: entryOf(sleepHours, 'hours'),
    mood,
    energy,
    sleepQuality,
    symptoms: entry.symptoms ?? [],
  };
}

export const checkInInput = ({ weight, sleep, ...fields }) => ({
  ...fields,
  weight: weight.value,
  weightUnit: weight.unit,
  sleepHours: sleep.value,
});
