import { toExactText } from '@/src/lib/numbers/exact';
import { readNumber } from '@/src/lib/numbers/read';
import { ask } from '@/src/lib/questions';
import { existing, refuseIf } from '@/src/lib/refusal';
import { writeDay } from '@/src/lib/time/write';
import { writeMeasure, writeSymptom } from '@/src/lib/wellness/describe';
import { dateOfEdit, withSeverity } from '@/src/lib/wellness/edits';
import { entryOn, sameTag } from '@/src/lib/wellness/entries';
import { MEASURES, SLEEP, WEIGHT } from '@/src/lib/wellness/fields';
import { listOf } from '@/src/lib/words';
import { saveCheckIn, setCheckIn, weightToSave } from './wellness';

/*
 * Actions that can bring one date's values to another. A change here is {name, value} for a
 * measure as it is saved, or {tag, value} for a symptom's severity.
 */

const valueIn = (entry, { name, tag }) =>
  tag ? entry?.symptoms.find((s) => sameTag(s.tag, tag))?.severity : entry?.[name];

const overwrites = (entry, change) => (valueIn(entry, change) ?? change.value) !== change.value;

const fieldsAfter = (entry, changes) =>
  changes.reduce(
    (fields, { name, tag, value }) =>
      tag
        ? { ...fields, symptoms: withSeverity(fields.symptoms, tag, value) }
        : { ...fields, [name]: value },
    { symptoms: entry?.symptoms ?? [] },
  );

/** Asks before `clashes` replace an entry's values. `otherwise` labels the way that keeps them. */
function mayReplace({ settings }, { entry, clashes, otherwise, answers }, now) {
  if (!clashes.length) return true;
  const write = ({ name, tag }, value) =>
    tag ? writeSymptom({ tag, severity: value }) : writeMeasure(name, value, settings.weightUnit);
  const day = writeDay(entry.date, now);
  const held = clashes.map((change) => write(change, valueIn(entry, change)));
  const brought = clashes.filter(({ value }) => value !== null).map((c) => write(c, c.value));
  return ask(answers, {
    code: 'replace-check-in',
    title: `${day} already has a check-in`,
    message: `It has ${listOf(held)}. This one has ${listOf(brought) ?? 'none'}.`,
    choices: [
      { value: false, label: otherwise },
      { value: true, label: `Replace those of ${day}`, destructive: true },
    ],
  });
}

function changeOf({ wellnessEntries }, edit, date, now) {
  const field = { weight: WEIGHT, sleep: SLEEP }[edit.name];
  if (!field) return edit;
  const { status, value, unit, message } = readNumber(edit.value, field);
  refuseIf(status !== 'ok' && status !== 'empty', `${writeDay(date, now)}: ${message}`);
  return field === SLEEP
    ? { ...edit, name: 'sleepHours', value: toExactText(value) }
    : {
        ...edit,
        name: 'weightKg',
        value: weightToSave(value, unit, entryOn(wellnessEntries, date)),
      };
}

/** Saves the check-in form's `edits`, on the `date` that it shows and on any that it corrected. */
export function saveCheckInEdits(state, { date, edits, weightUnit, answers }, now) {
  const entry = entryOn(state.wellnessEntries, date);
  const changes = edits.map((edit) => {
    const on = dateOfEdit(edit, edits, date);
    return { ...changeOf(state, edit, on, now), on };
  });
  const brought = changes.filter((change) => change.on !== change.date);
  const clashes = brought.filter((change) => overwrites(entry, change));
  const typedFor = listOf([...new Set(brought.map((change) => writeDay(change.date, now)))]);
  const otherwise = `Save this one for ${typedFor}`;
  const isMoved = mayReplace(state, { entry, clashes, otherwise, answers }, now);

  const dateOf = (change) => (isMoved ? change.on : change.date);
  // A field that was blank where it was typed, and is blank again, leaves nothing to send back.
  const kept = changes.filter((change) => isMoved || !change.follows || change.value !== null);
  const dates = new Set(kept.length ? kept.map(dateOf) : [date]);
  return [...dates].reduce((next, day) => {
    const own = kept.filter((change) => dateOf(change) === day);
    const fields = fieldsAfter(entryOn(next.wellnessEntries, day), own);
    return { ...next, ...saveCheckIn(next, { ...fields, date: day, weightUnit }, now) };
  }, state);
}

export function deleteCheckIn({ wellnessEntries }, { id }) {
  return { wellnessEntries: wellnessEntries.remove(existing(wellnessEntries.get(id), 'check-in')) };
}

/** Moves a check-in to another date, and joins it to any that is there. */
export function moveCheckIn(state, { id, date, answers }, now) {
  const moved = existing(state.wellnessEntries.get(id), 'check-in');
  if (date === moved.date) return {};
  const entry = entryOn(state.wellnessEntries, date);
  const changes = [
    ...MEASURES.filter((name) => moved[name] !== null).map((name) => ({
      name,
      value: moved[name],
    })),
    ...moved.symptoms.map(({ tag, severity }) => ({ tag, value: severity })),
  ];
  const clashes = changes.filter((change) => overwrites(entry, change));
  const otherwise = `Keep those of ${writeDay(date, now)}`;
  const replaces = mayReplace(state, { entry, clashes, otherwise, answers }, now);
  const kept = changes.filter((change) => replaces || !clashes.includes(change));
  return setCheckIn(deleteCheckIn(state, { id }), { ...fieldsAfter(entry, kept), date }, now);
}
