import { crossesIu, stockUnit, valueIn } from '../../draw/amounts';
import { statedUnitOf, writeStrength } from '../../draw/concentration';
import { askedInPlace, doubtAbout, isTooWeak } from '../../draw/doubts';
import { planDraw } from '../../draw/plan';
import {
  concentrationAfterTopUp,
  diluentToReach,
  dregsDoubt,
  topUpDoubts,
  USUAL_VIAL_CAPACITY_ML,
} from '../../draw/top-up';
import { exact } from '../../numbers/exact';
import { FIELDS } from '../../numbers/fields';
import { blank, withUnit } from '../../numbers/read';
import { writeDerived, writeTyped } from '../../numbers/write';
import { topUpSteps } from '../working';
import { drawAnswer } from './answer';
import { askForIuPerMg, formReader, givenDose, unitsOf } from './reader';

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
  capacityMl: null,
  confirmed: {},
};

// An empty vial can be recorded, but there is nothing in it to dilute.
export const LEFT_TO_DILUTE = { ...FIELDS.amountLeft, allowZero: false };

/** The question about a concentration that was typed into the field with this `name`. */
function doubtAboutTyped(form, name, reading) {
  const unit = stockUnit(reading.unit);
  const figures = {
    unit,
    concentration: valueIn(reading, unit),
    statedUnit: statedUnitOf(reading, unit),
  };
  return askedInPlace(doubtAbout(figures, form.confirmed), form, ({ value }) => ({
    [name]: withUnit(form[name], `${value}/mL`, FIELDS.concentration),
  }));
}

function readBefore(reader, form, stockedMix, iuPerMg) {
  if (stockedMix) return { before: { ...stockedMix, iuPerMg }, units: [stockedMix.unit] };
  const left = reader.needed(form.left, LEFT_TO_DILUTE);
  const stated = reader.needed(form.concentration, FIELDS.concentration);
  const unit = stockUnit(left.unit);
  return {
    before: {
      unit,
      concentration: valueIn(stated, unit, iuPerMg),
      left: valueIn(left, unit),
      total: null,
      parts: null,
      iuPerMg,
      statedUnit: statedUnitOf(stated, unit),
      isStated: true,
    },
    units: unitsOf(left, stated),
    doubt: doubtAboutTyped(form, 'concentration', stated),
  };
}

function doubtAboutAdding(form, mix, addedMl) {
  const capacityMl = exact(form.capacityMl ?? USUAL_VIAL_CAPACITY_ML);
  const open = [!mix.total && dregsDoubt(mix), ...topUpDoubts({ mix, addedMl, capacityMl })].find(
    (doubt) => doubt && !form.confirmed[doubt.code],
  );
  return askedInPlace(open ?? null, form);
}

/** Answers the top-up form. It has `addedMl` also while a question about that volume is open. */
export function solveTopUp(form, syringe, stockedMix) {
  const reader = formReader();
  const iuPerMg = reader.optional(form.iuPerMg, FIELDS.iuPerMg).value;
  const { before, units, doubt: doubtBefore } = readBefore(reader, form, stockedMix, iuPerMg);
  const isByVolume = form.by === 'volume';
  const goal = isByVolume
    ? reader.needed(form.added, FIELDS.addedDiluent)
    : reader.needed(form.wanted, FIELDS.wantedConcentration);
  const mixUnits = isByVolume ? units : [...units, ...unitsOf(goal)];
  const hasMix = reader.isComplete() && (iuPerMg || !crossesIu(...mixUnits));
  const isKnownWeak = before.concentration && isTooWeak(before);
  const typedDoubt =
    doubtBefore ?? (isByVolume || isKnownWeak ? null : doubtAboutTyped(form, 'wanted', goal));

  const dose = reader.optional(form.dose, FIELDS.dose);
  const needsIuPerMg = askForIuPerMg(reader, form, [...mixUnits, ...unitsOf(dose)]);
  const answer = { missing: reader.missing, wrong: reader.wrong, needsIuPerMg, doubt: typedDoubt };
  if (!hasMix || typedDoubt) return answer;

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
  const doubt = doubtAboutAdding(form, before, addedMl);
  if (doubt) return { ...answer, addedMl, doubt };

  const mix = {
    ...before,
    concentration: concentrationAfterTopUp(before, addedMl),
    statedUnit: isByVolume ? before.statedUnit : statedUnitOf(goal, before.unit),
    isStated: !isByVolume,
  };
  const added = (isByVolume ? writeTyped : writeDerived)(addedMl, 'mL');
  const plan = dose.value && planDraw({ dose: givenDose(dose, form, mix), mix, syringe });
  return {
    ...answer,
    before,
    addedMl,
    added,
    mix,
    ...drawAnswer(plan, null, () => topUpSteps({ before, addedMl, added, mix })),
  };
}
