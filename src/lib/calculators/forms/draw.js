import { planCombined } from '../../draw/combined';
import { readVolume } from '../../draw/dose-entry';
import { doubtAboutLabel, labelValues, readLabel } from '../../draw/label';
import { doseInDraw, planDraw } from '../../draw/plan';
import { FIELDS } from '../../numbers/fields';
import { blank } from '../../numbers/read';
import { combinedSteps, liquidSteps, statedConcentrationStep } from '../working';
import { drawAnswer } from './answer';
import {
  askForIuPerMg,
  formReader,
  NO_EXTRAS,
  readDoseOrDraw,
  readExtras,
  readStrength,
  unitsOf,
} from './reader';

/* The source is typed as a concentration, or with `form` 'liquid' as a label prints it. */
export const BLANK_DRAW = {
  ...labelValues(),
  labelConcentration: blank('mcg/mL'),
  vialId: null,
  dose: blank('mcg'),
  dosePart: null,
  draw: blank('units'),
  ...NO_EXTRAS,
};

const NUMBERED = ['doseOrDraw', 'concentration', 'strength', 'strengthPer', 'iuPerMg'];

/** The fields of one draw among several, numbered so that each has a name of its own. */
export const numberedFields = (index) =>
  Object.fromEntries(
    NUMBERED.map((name) => [
      name,
      { ...FIELDS[name], label: `${FIELDS[name].label} ${index + 1}` },
    ]),
  );

/** A syringe marked in mL has no units, so on one an empty field starts in mL. */
export const shownDraw = (entry, syringe) => (syringe.scale || entry.text ? entry : blank('mL'));

export const readDraw = (reader, entry, field, syringe) =>
  reader.note(readVolume(shownDraw(entry, syringe), field, syringe), field).volumeMl;

function readTyped(reader, form, fields) {
  if (form.form === 'liquid') {
    const strength = readStrength(reader, form, fields);
    reader.optional(form.liquid, FIELDS.liquid);
    return { units: unitsOf(strength), stepsTo: liquidSteps };
  }
  const stated = reader.needed(form.labelConcentration, fields.concentration);
  return {
    units: unitsOf(reader.optional(form.amount, FIELDS.vialAmount), stated),
    stepsTo: (mix) => [statedConcentrationStep('Concentration', stated, mix)],
  };
}

/** The mix to draw from: a saved vial's, or one made from what is typed. */
function readSource(reader, form, stockedMix, fields) {
  const { price, ...extras } = readExtras(reader, form);
  if (stockedMix) {
    const stepsTo = (mix) => [statedConcentrationStep('Concentration', null, mix)];
    return { price, mix: { ...stockedMix, ...extras }, units: [stockedMix.unit], stepsTo };
  }
  const figures = readLabel(form, extras.iuPerMg);
  return {
    ...readTyped(reader, form, fields),
    price,
    mix: { ...figures, ...extras, left: null, parts: null, isStated: true },
    doubt: doubtAboutLabel(form, figures),
  };
}

function readDoseAndSource(reader, form, { stockedMix, syringe }, fields) {
  const sourceReader = formReader();
  const source = readSource(sourceReader, form, stockedMix, fields);
  const reading = readDoseOrDraw(reader, form, { mix: source.mix, syringe }, fields.doseOrDraw);
  // The dose is read last, as it may be a volume of the mix, but it is the form's first field.
  reader.missing.push(...sourceReader.missing);
  reader.wrong.push(...sourceReader.wrong);
  return { ...source, dose: reading.dose, units: [...source.units, ...unitsOf(reading)] };
}

function answerWith(reader, form, { mix, price, doubt, units, stepsTo }, planOf) {
  const needsIuPerMg = askForIuPerMg(reader, form, units);
  const answer = { missing: reader.missing, wrong: reader.wrong, needsIuPerMg, doubt, label: mix };
  if (!reader.isComplete() || doubt) return answer;
  return { ...answer, mix, price, ...drawAnswer(planOf(mix), price, () => stepsTo(mix)) };
}

export function solveDoseToDraw(form, syringe, stockedMix) {
  const reader = formReader();
  const source = readDoseAndSource(reader, form, { stockedMix, syringe }, FIELDS);
  return answerWith(reader, form, source, (mix) => planDraw({ dose: source.dose, mix, syringe }));
}

export function solveDrawToDose(form, syringe, stockedMix) {
  const reader = formReader();
  const volumeMl = readDraw(reader, form.draw, FIELDS.draw, syringe);
  const source = readSource(reader, form, stockedMix, FIELDS);
  return answerWith(reader, form, source, (mix) =>
    planDraw({ dose: doseInDraw(volumeMl, mix), mix, syringe }),
  );
}

/** One draw among several: its dose and mix so far, its doubt, and whether it needs IU per mg. */
export function solveOneOfSeveral(form, index, source, reader = formReader()) {
  const fields = numberedFields(index);
  const { dose, mix, doubt, units } = readDoseAndSource(reader, form, source, fields);
  if (doubt) reader.wrong.push(`Draw ${index + 1}`);
  const needsIuPerMg = askForIuPerMg(reader, form, units, fields.iuPerMg);
  return { dose, mix, doubt, needsIuPerMg, vialId: form.vialId };
}

/** `forms` are draw forms, one per vial, and `stockedMixes` the mix of each one's vial, or null. */
export function solveCombined(forms, syringe, stockedMixes) {
  const reader = formReader();
  const draws = forms.map((form, index) =>
    solveOneOfSeveral(form, index, { stockedMix: stockedMixes[index], syringe }, reader),
  );
  const combined = reader.isComplete() ? planCombined(draws, syringe) : null;
  return {
    missing: reader.missing,
    wrong: reader.wrong,
    combined,
    listSteps: combined && (() => combinedSteps(combined)),
  };
}
