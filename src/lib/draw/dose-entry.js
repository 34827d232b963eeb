import { exact } from '../numbers/exact';
import { FIELDS } from '../numbers/fields';
import { entryOf, readNumber } from '../numbers/read';
import { writeTyped } from '../numbers/write';
import { doseInDraw } from './plan';
import { nameScale, onScale, SYRINGES, volumeOf, writeDraw, writeDrawInFull } from './syringes';
import { IU_IS_NOT_UNITS, writeGivenDose } from './wording';

/*
 * An entry in syringe units also holds the `scale` that it was typed for, such as 'U-100'. The same
 * digits are another volume on another scale, so they are read on that one alone. Units that were
 * typed with no scale in view are read on none, until the user says which.
 */

export const isVolume = (unit) => unit === 'units' || unit === 'mL';

/** An entry as the user has just typed it, with this syringe in view. */
export const typedFor = (entry, { scale }) =>
  entry.unit === 'units' && scale ? { ...entry, scale } : entry;

/** An entry that reads as this volume on this syringe. */
const drawEntry = (volumeMl, syringe) =>
  typedFor(entryOf(onScale(volumeMl, syringe), syringe.unit), syringe);

const unread = (reading, status, message) => ({ ...reading, status, message, value: null });

function askWhichScale(reading, typedOn, syringe) {
  const typed = writeTyped(reading.value, 'units');
  const offer = (on, write) => {
    const volumeMl = volumeOf(reading, on);
    return { label: write(volumeMl, syringe), entry: drawEntry(volumeMl, syringe) };
  };
  const message = typedOn
    ? `You typed ${typed} for ${nameScale(typedOn)}, and this is ${nameScale(syringe)}. Which do you mean?`
    : `You typed ${typed} with no scale chosen, and units differ between syringes. Do you mean units on ${nameScale(syringe)}?`;
  return {
    ...unread(reading, 'ambiguous', message),
    offers: [
      typedOn && offer(typedOn, (...draw) => `The same volume: ${writeDraw(...draw)}`),
      syringe.scale && offer(syringe, writeDrawInFull),
    ].filter(Boolean),
  };
}

/**
 * Reads a field that may be in syringe units or mL, and adds the `volumeMl` if it is. A question
 * about the scale comes with `offers` of {label, entry}.
 */
export function readVolume(entry, field, syringe) {
  const reading = readNumber(entry, field);
  if (!reading.value || !isVolume(reading.unit)) return reading;
  const typedOn = SYRINGES.find(({ scale }) => scale && scale === entry.scale);
  if (reading.unit === 'mL' || (typedOn && typedOn.scale === syringe.scale)) {
    return { ...reading, volumeMl: volumeOf(reading, syringe) };
  }
  if (typedOn || syringe.scale) return askWhichScale(reading, typedOn, syringe);
  const message = `The ${syringe.name} syringe has no units. Use mL, or choose a syringe that has them.`;
  return unread(reading, 'error', message);
}

/** Reads a dose field, and adds the `dose` as an amount. A volume of a blend is of the whole. */
export function readDose(entry, { mix, syringe, part = null }, field = FIELDS.doseOrDraw) {
  const reading = readVolume(entry, field, syringe);
  const { value, unit, volumeMl } = reading;
  if (!volumeMl) return { ...reading, dose: value && { amount: value, unit, part } };
  if (mix?.concentration) return { ...reading, dose: doseInDraw(volumeMl, mix) };
  const message = `“${unit}” is a volume, which needs a vial’s concentration to become a dose. Give the vial first, or the dose in mcg, mg or IU.`;
  return { ...unread(reading, 'error', message), dose: null };
}

/** The dose that an amount typed in IU would be, if its digits meant syringe units. */
export const doseAsUnits = ({ amount }, mix, syringe) =>
  doseInDraw(volumeOf({ value: exact(amount), unit: 'units' }, syringe), mix);

/** Prescriptions say "units", which is easily entered as IU. Null where that cannot be the case. */
export function unitsQuestion({ dose, mix, syringe }) {
  const isStranded = dose?.unit === 'IU' && mix?.unit === 'mg' && !mix.iuPerMg;
  if (!isStranded || !mix.concentration || !syringe.scale) return null;
  const [units, iu] = ['units', 'IU'].map((unit) => writeTyped(dose.amount, unit));
  return {
    code: 'iu-or-units',
    title: `Do you mean ${units} on the syringe?`,
    message: `You entered ${iu}, and this vial is labelled in mg. ${IU_IS_NOT_UNITS}`,
    choices: [
      { value: 'units', label: `${units} (${writeGivenDose(doseAsUnits(dose, mix, syringe))})` },
      { value: 'iu', label: `${iu}, not deducted` },
    ],
  };
}
