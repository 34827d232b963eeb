import { MAX_NAME_LENGTH } from '../limits';
import { toExactText } from '../numbers/exact';
import { refuseIf } from '../refusal';
import { RATINGS, SCORES, SLEEP, WEIGHT } from '../wellness/fields';
import { toKg } from '../wellness/weight';
import { quoted, readSymptomsCell } from './cells';

const WEIGHT_UNIT = { code: 'weight-unit', title: 'What unit are the weights in?' };

function weightIn(reader, row) {
  const column = { role: 'weight', unitRole: 'weightUnit' };
  const { value, unit } = reader.figure(row, {
    ...column,
    field: WEIGHT,
    unitQuestion: WEIGHT_UNIT,
  });
  return { weightKg: toExactText(toKg(value, unit)) };
}

const sleepIn = (reader, row) => ({
  sleepHours: toExactText(reader.figure(row, { role: 'sleepHours', field: SLEEP }).value),
});

function ratingIn(reader, row, role) {
  const field = { label: RATINGS[role], whole: true, range: [SCORES[0], SCORES.at(-1)] };
  return { [role]: reader.figure(row, { role, field }).value.valueOf() };
}

function symptomsIn(reader, row) {
  const cell = reader.text(row, 'symptoms');
  const symptoms = readSymptomsCell(cell);
  const isList = symptoms?.every(({ tag }) => tag.trim() && tag.length <= MAX_NAME_LENGTH);
  refuseIf(!isList, `${quoted(cell)} is not a list such as “Nausea (mild); Headache (severe)”.`);
  return { symptoms };
}

const FIELD_READERS = {
  weight: weightIn,
  sleepHours: sleepIn,
  sleepQuality: ratingIn,
  mood: ratingIn,
  energy: ratingIn,
  symptoms: symptomsIn,
};

export const CHECK_IN_ROLES = Object.keys(FIELD_READERS);

/** One cell of a check-in as {day, at, fields}, or null if it is blank. */
export function readCheckInCell(reader, row, role) {
  if (!reader.text(row, role)) return null;
  const fields = FIELD_READERS[role](reader, row, role);
  const { day, at } = reader.moment(row);
  return { day, at, fields };
}

/** One check-in for each day, with the earliest reading of each field. */
export function checkInsFrom(readings) {
  const byDay = new Map();
  for (const { day, fields } of [...readings].sort((a, b) => (a.at ?? 0) - (b.at ?? 0))) {
    byDay.set(day, { ...fields, ...byDay.get(day), date: day });
  }
  return [...byDay.values()];
}
