import { crossesIu } from '../../draw/amounts';
import { isVolume, readDose } from '../../draw/dose-entry';
import { FIELDS } from '../../numbers/fields';
import { blank, readNumber } from '../../numbers/read';

/**
 * Reads a form field by field. Each call gives the reading, with a null `value` unless it is good,
 * and notes the labels of fields that are `missing` or `wrong`, which hold back the result.
 */
export function formReader() {
  const missing = [];
  const wrong = [];
  function note(reading, field, isNeeded = true) {
    if (reading.status === 'empty' && isNeeded) missing.push(field.label);
    if (reading.status === 'error' || reading.status === 'ambiguous') wrong.push(field.label);
    return reading;
  }
  return {
    missing,
    wrong,
    note,
    needed: (entry, field) => note(readNumber(entry, field), field),
    optional: (entry, field) => note(readNumber(entry, field), field, false),
    isComplete: () => !missing.length && !wrong.length,
  };
}

/** Whether these `units` need an IU-per-mg value. If so, a blank one holds back the result. */
export function askForIuPerMg(reader, form, units, field = FIELDS.iuPerMg) {
  const isNeeded = crossesIu(...units);
  if (isNeeded && !form.iuPerMg.text.trim()) reader.missing.push(field.label);
  return isNeeded;
}

/** The units of amount in these readings. An empty field or a volume asks for no IU per mg. */
export const unitsOf = (...readings) =>
  readings
    .filter(({ status, unit }) => status !== 'empty' && !isVolume(unit))
    .map(({ unit }) => unit);

const partOf = (form, mix) => (mix?.parts?.length ? form.dosePart : null);

/** The dose in a reading of an amount. Only a blend has parts for it to be of. */
export const givenDose = ({ value, unit }, form, mix) => ({
  amount: value,
  unit,
  part: partOf(form, mix),
});

/** Reads a form's dose, which may also be typed in units or mL of the `mix`. */
export const readDoseOrDraw = (reader, form, { mix, syringe }, field = FIELDS.doseOrDraw) =>
  reader.note(readDose(form.dose, { mix, syringe, part: partOf(form, mix) }, field), field);

/** Reads a liquid's strength and the volume that it is per, and gives the first reading. */
export function readStrength(reader, form, fields = FIELDS) {
  const strength = reader.needed(form.strength, fields.strength);
  reader.needed(form.strengthPer, fields.strengthPer);
  return strength;
}

export const NO_EXTRAS = { iuPerMg: blank(), deadSpace: blank('mL'), price: blank() };

export const readExtras = (reader, form) => ({
  iuPerMg: reader.optional(form.iuPerMg, FIELDS.iuPerMg).value,
  deadSpaceMl: reader.optional(form.deadSpace, FIELDS.deadSpace).value,
  price: reader.optional(form.price, FIELDS.price).value,
});
