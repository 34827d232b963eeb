import { stockUnit, valueIn } from '../../draw/amounts';
import { FIELDS } from '../../numbers/fields';
import { planCombined } from '../../draw/combined';
import { doseInDraw, planDraw } from '../../draw/plan';
import { volumeOf } from '../../draw/syringes';
import { combinedSteps, statedConcentrationStep } from '../working';
import { drawAnswer } from './answer';
import {
  askForIuPerMg,
  blank,
  formReader,
  givenDose,
  NO_EXTRAS,
  readExtras,
  unitsOf,
} from './reader';

export const BLANK_DRAW = {
  vialId: null,
  dose: blank('mcg'),
  dosePart: null,
  draw: blank('units'),
  concentration: blank('mcg/mL'),
  vialAmount: blank('mg'),
  ...NO_EXTRAS,
};

/** The fields of one draw among several, numbered so that each has a name of its own. */
export const numberedFields = (index) =>
  Object.fromEntries(
    ['dose', 'concentration', 'iuPerMg'].map((name) => [
      name,
      { ...FIELDS[name], label: `${FIELDS[name].label} ${index + 1}` },
    ]),
  );

/** A syringe marked in mL has no units, so on one the draw can only be typed in mL. */
export const drawField = (field, syringe) => (syringe.scale ? field : { ...field, units: ['mL'] });

/** Digits typed as units must not turn into as many mL because the syringe changed. */
export const drawEntry = (entry, syringe) =>
  syringe.scale || entry.unit === 'mL' ? entry : blank('mL');

export function readDraw(reader, entry, field, syringe) {
  const reading = reader.needed(drawEntry(entry, syringe), drawField(field, syringe));
  return reading.value && volumeOf(reading, syringe);
}

/** The mix to draw from: a saved vial's, or one made from the typed concentration. */
function readSource(reader, form, savedMix, fields) {
  const { price, ...extras } = readExtras(reader, form);
  if (savedMix) return { price, mix: { ...savedMix, ...extras }, units: [savedMix.unit] };
  const stated = reader.needed(form.concentration, fields.concentration);
  const vialAmount = reader.optional(form.vialAmount, FIELDS.vialAmount);
  const unit = stockUnit(vialAmount.value ? vialAmount.unit : stated.unit);
  const concentration = valueIn(stated, unit, extras.iuPerMg);
  const total = valueIn(vialAmount, unit);
  return {
    price,
    mix: { unit, concentration, total, left: null, parts: null, isStated: true, stated, ...extras },
    units: unitsOf(vialAmount, stated),
  };
}

function readDoseAndSource(reader, form, savedMix, fields) {
  const reading = reader.needed(form.dose, fields.dose);
  const source = readSource(reader, form, savedMix, fields);
  const dose = givenDose(reading, form, source.mix);
  return { ...source, dose, units: [...source.units, ...unitsOf(reading)] };
}

function answerWith(reader, form, source, syringe, doseOf) {
  const needsIuPerMg = askForIuPerMg(reader, form, source.units);
  const answer = { missing: reader.missing, wrong: reader.wrong, needsIuPerMg };
  if (!reader.isComplete()) return answer;
  const { mix, price } = source;
  const plan = planDraw({ dose: doseOf(mix), mix, syringe });
  const steps = [statedConcentrationStep('Concentration', mix.stated, mix)];
  return { ...answer, mix, price, ...drawAnswer(plan, price, steps) };
}

export function solveDoseToDraw(form, syringe, savedMix) {
  const reader = formReader();
  const source = readDoseAndSource(reader, form, savedMix, FIELDS);
  return answerWith(reader, form, source, syringe, () => source.dose);
}

export function solveDrawToDose(form, syringe, savedMix) {
  const reader = formReader();
  const volumeMl = readDraw(reader, form.draw, FIELDS.draw, syringe);
  const source = readSource(reader, form, savedMix, FIELDS);
  return answerWith(reader, form, source, syringe, (mix) => doseInDraw(volumeMl, mix));
}

/** `forms` are draw forms, one per vial, and `savedMixes` the mix of each one's vial, or null. */
export function solveCombined(forms, syringe, savedMixes) {
  const reader = formReader();
  const draws = forms.map((form, index) => {
    const fields = numberedFields(index);
    const source = readDoseAndSource(reader, form, savedMixes[index], fields);
    const needsIuPerMg = askForIuPerMg(reader, form, source.units, fields.iuPerMg);
    return { ...source, vialId: form.vialId, needsIuPerMg };
  });
  const combined = reader.isComplete() ? planCombined(draws, syringe) : null;
  return {
    missing: reader.missing,
    wrong: reader.wrong,
    needsIuPerMg: draws.map((draw) => draw.needsIuPerMg),
    combined,
    steps: combined && combinedSteps(combined),
  };
}
