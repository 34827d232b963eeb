import { SLEEP, WEIGHT_RANGE } from '@/src/lib/wellness/fields';
import { record, table } from './declare';
import { between, day, list, name, optional, whole } from './kinds';

const rating = optional(whole(1, 5));

export const wellnessEntries = table({
  orderBy: 'date',
  pageOf: (date) => date.slice(0, 4),
  unique: ['date'],
  fields: {
    id: name,
    date: day,
    mood: rating,
    energy: rating,
    sleepQuality: rating,
    sleepHours: optional(between(...SLEEP.range)),
    weightKg: optional(between(...WEIGHT_RANGE.kg)),
    symptoms: optional(list(record({ tag: name, severity: whole(1, 3) })), []),
  },
});
