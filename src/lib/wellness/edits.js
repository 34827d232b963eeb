import { entryOf } from '../numbers/read';
import { entryOn, sameTag } from './entries';
import { fromKg } from './weight';

/*
 * What the user has entered on the check-in form, as edits of {date, name, tag?, value, follows}.
 * `name` is a field of the form, and a symptom's edit has its `tag` and a severity or null.
 * A correction stays with the date that it corrects, and so does an addition to an earlier day's
 * check-in. Anything else that was typed into a blank field `follows` the date picker, since people
 * fill in a form first and choose its date afterwards.
 */

/** The form's values for a date as it is saved. */
export function checkInValues({ wellnessEntries, settings }, date, unit = settings.weightUnit) {
  const entry = entryOn(wellnessEntries, date) ?? {};
  const { weightKg, sleepHours, mood = null, energy = null, sleepQuality = null } = entry;
  return {
    date,
    isSaved: Boolean(entry.id),
    weight: entryOf(weightKg && fromKg(weightKg, unit), unit),
    sleep: entryOf(sleepHours, 'hours'),
    mood,
    energy,
    sleepQuality,
    symptoms: entry.symptoms ?? [],
    edits: [],
  };
}

const isBlank = (value) => value == null || value.text?.trim() === '';
const isSameField = (a, b) => a.name === b.name && sameTag(a.tag ?? '', b.tag ?? '');
const severityOf = (symptoms, tag) => symptoms.find((s) => sameTag(s.tag, tag))?.severity ?? null;

/** The date that an edit will be saved on, while the form shows `date`. */
export function dateOfEdit(edit, edits, date) {
  const isCorrectedHere = edits.some((e) => !e.follows && e.date === date && isSameField(e, edit));
  return edit.follows && !isCorrectedHere ? date : edit.date;
}

export const editsOn = (edits, date) => edits.filter((e) => dateOfEdit(e, edits, date) === date);

/** The other dates that saving will change. */
export const otherDates = (edits, date) =>
  [...new Set(edits.map((edit) => dateOfEdit(edit, edits, date)))].filter((d) => d !== date).sort();

/** The symptoms with this tag at this severity, or without it for null. */
export function withSeverity(symptoms, tag, severity) {
  if (severity === null) return symptoms.filter((symptom) => !sameTag(symptom.tag, tag));
  if (severityOf(symptoms, tag) === null) return [...symptoms, { tag, severity }];
  return symptoms.map((symptom) =>
    sameTag(symptom.tag, tag) ? { ...symptom, severity } : symptom,
  );
}

/** A date's saved values with the edits that belong there laid over them. */
export const valuesWithEdits = (savedValues, edits) =>
  editsOn(edits, savedValues.date).reduce(
    (values, { name, tag, value }) => ({
      ...values,
      [name]: tag ? withSeverity(values.symptoms, tag, value) : value,
    }),
    { ...savedValues, edits },
  );

function withEdit(edits, savedValues, change, today) {
  const { date, symptoms } = savedValues;
  const replaced = editsOn(edits, date).find((edit) => isSameField(edit, change));
  const others = edits.filter((edit) => edit !== replaced);
  const savedValue = change.tag ? severityOf(symptoms, change.tag) : savedValues[change.name];
  if (isBlank(change.value) && isBlank(savedValue)) return others;
  const isEarlierCheckIn = savedValues.isSaved && date < today;
  // A value brought from another date still hides this date's own, so it is no correction of it.
  const follows = replaced?.follows ?? (isBlank(savedValue) && !isEarlierCheckIn);
  return [...others, { ...change, date: replaced?.date ?? date, follows }];
}

/** The edits once the form's field `name` has gone from `previous` to `value`. */
export function withChange(edits, savedValues, { name, value, previous }, today) {
  if (name !== 'symptoms') return withEdit(edits, savedValues, { name, value }, today);
  return [...new Set([...previous, ...value].map(({ tag }) => tag))]
    .filter((tag) => severityOf(previous, tag) !== severityOf(value, tag))
    .map((tag) => ({ name, tag, value: severityOf(value, tag) }))
    .reduce((next, change) => withEdit(next, savedValues, change, today), edits);
}
