import { crossesIu } from '../../draw/amounts';
import { FIELDS } from '../../numbers/fields';
import { readNumber } from '../../numbers/read';

export const blank = (unit) => ({ text: '', unit });

/**
 * Reads a form field by field. Each call gives the reading, with a null `value` unless it is good,
 * and notes the labels of fields that are `missing` or `wrong`, which hold back the result.
 */
export function formReader() {
  const missing = [];
  const wrong = [];
  function read(entry, field, isNeeded) {
    const reading = readNumber(entry, field);
    if (reading.status === 'empty' && isNeeded) missing.push(field.label);
    if (reading.status === 'error' || reading.status === 'ambiguous') wrong.push(field.label);
    return reading;
  }
  return {
    missing,
    wrong,
    needed: (entry, field) => read(entry, field, true),
    optional: (entry, field) => read(entry, field, false),
    isComplete: () => !missing.length && !wrong.length,
  };
}

/** Whether these `units` need an IU-per-mg value. If so, a blank one holds back the result. */
export function askForIuPerMg(reader, form, units, field = FIELDS.iuPerMg) {
  const isNeeded = crossesIu(...units);
  if (isNeeded && !form.iuPerMg.text.trim()) reader.missing.push(field.label);
  return isNeeded;
}

/** The units of those readings that have anything typed. An empty field asks for no IU per mg. */
export const unitsOf = (...readings) =>
  readings.filter(({ status }) => status !== 'empty').map(({ unit }) => unit);

/** A reading as a dose from this mix. Only a blend has parts for it to be of. */
export const givenDose = ({ value, unit }, form, { parts }) => ({
  amount: value,
  unit,
  part: parts?.length ? form.dosePart : null,
  peptideId: form.dosePeptideId,
});

export const NO_EXTRAS = { iuPerMg: blank(), deadSpace: blank('mL'), price: blank() };

export const readExtras = (reader, form) => ({
  iuPerMg: reader.optional(form.iuPerMg, FIELDS.iuPerMg).value,
  deadSpaceMl: reader.optional(form.deadSpace, FIELDS.deadSpace).value,
  price: reader.optional(form.price, FIELDS.price).value,
});
