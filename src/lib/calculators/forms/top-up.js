import { crossesIu, stockUnit, valueIn } from '../../draw/amounts';
import { FIELDS } from '../../numbers/fields';
import { writeDerived, writeTyped } from '../../numbers/write';
import { writeStrength } from '../../draw/concentration';
import { planDraw } from '../../draw/plan';
import { concentrationAfterTopUp, diluentToReach } from '../../draw/top-up';
import { topUpSteps } from '../working';
import { drawAnswer } from './answer';
import { askForIuPerMg, blank, formReader, givenDose, unitsOf } from './reader';

export const BLANK_TOP_UP = {
  vialId: null,
  by: 'volume',
  left: blank('mg'),
  concentration: blank('mcg/mL'),
  added: blank('mL'),
  wanted: blank('mcg/mL'),
  dose: blank('mcg'),
  dosePart: null,
  iuPerMg: blank(),
};

// An empty vial can be recorded, but there is nothing in it to dilute.
export const LEFT_TO_DILUTE = { ...FIELDS.amountLeft, allowZero: false };

function readBefore(reader, form, savedMix, iuPerMg) {
  if (savedMix) return { before: { ...savedMix, iuPerMg }, units: [savedMix.unit] };
  const left = reader.needed(form.left, LEFT_TO_DILUTE);
  const stated = reader.needed(form.concentration, FIELDS.concentration);
  const unit = stockUnit(left.unit);
  const concentration = valueIn(stated, unit, iuPerMg);
  return {
    before: {
      unit,
      concentration,
      left: valueIn(left, unit),
      total: null,
      parts: null,
      iuPerMg,
      isStated: true,
    },
    units: unitsOf(left, stated),
  };
}

export function solveTopUp(form, syringe, savedMix) {
  const reader = formReader();
  const iuPerMg = reader.optional(form.iuPerMg, FIELDS.iuPerMg).value;
  const { before, units } = readBefore(reader, form, savedMix, iuPerMg);
  const isByVolume = form.by === 'volume';
  const goal = isByVolume
    ? reader.needed(form.added, FIELDS.addedDiluent)
    : reader.needed(form.wanted, FIELDS.wantedConcentration);
  const mixUnits = isByVolume ? units : [...units, ...unitsOf(goal)];
  const hasMix = reader.isComplete() && (iuPerMg || !crossesIu(...mixUnits));

  const dose = reader.optional(form.dose, FIELDS.dose);
  const needsIuPerMg = askForIuPerMg(reader, form, [...mixUnits, ...unitsOf(dose)]);
  const answer = { missing: reader.missing, wrong: reader.wrong, needsIuPerMg };
  if (!hasMix) return answer;

  const addedMl = isByVolume
    ? goal.value
    : diluentToReach(before, valueIn(goal, before.unit, iuPerMg));
  if (!addedMl) {
    return {
      ...answer,
      wrong: [FIELDS.wantedConcentration.label],
      refusal: `Diluent can only lower the concentration, which is ${writeStrength(before)} now.`,
    };
  }
  const concentration = concentrationAfterTopUp(before, addedMl);
  const mix = { ...before, concentration, isStated: !isByVolume };
  const added = (isByVolume ? writeTyped : writeDerived)(addedMl, 'mL');
  const plan = dose.value && planDraw({ dose: givenDose(dose, form, mix), mix, syringe });
  return {
    ...answer,
    before,
    addedMl,
    added,
    mix,
    ...drawAnswer(plan, null, topUpSteps({ before, addedMl, added, mix })),
  };
}
