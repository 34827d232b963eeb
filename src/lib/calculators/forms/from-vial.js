import { partAmounts } from '../../draw/amounts';
import { confirmedBy } from '../../draw/doubts';
import { labelValues } from '../../draw/label';
import { capacityOf } from '../../draw/top-up';
import { toExactText } from '../../numbers/exact';
import { entryOf, filledEntry } from '../../numbers/read';
import { concentrationOf, concentrationUnit } from '../../draw/concentration';
import { BLANK_DRAW } from './draw';
import { BLANK_RECONSTITUTION, withParts } from './reconstitution';
import { BLANK_TOP_UP } from './top-up';

/*
 * Each fills a calculator from `stocked`: a vial, its mix, and the user's `usual` dose of its
 * peptide, if any. A dose that the user typed into the `current` form is kept instead, unless its
 * `dosePeptideId` says that it was meant for another peptide.
 */

const isDoseOf = (form, peptideId) => (form.dosePeptideId ?? peptideId) === peptideId;

// A dose of one part of a blend would mean something else with another vial.
const hasOwnDose = ({ dose, dosePart }) => dose.text && !dose.isFilledIn && dosePart === null;

const usualDoseFields = ({ usual, mix }) => ({
  dose: filledEntry(usual?.amount, usual?.unit ?? concentrationUnit(mix)),
  dosePart: usual?.part ?? null,
});

function doseFor(stocked, current) {
  const dosePeptideId = stocked.vial.peptideId;
  const isKept = hasOwnDose(current) && isDoseOf(current, dosePeptideId);
  return { dosePeptideId, ...(isKept ? { dose: current.dose } : usualDoseFields(stocked)) };
}

const sharedFields = (stocked, current) => ({
  vialId: stocked.vial.id,
  iuPerMg: entryOf(stocked.mix.iuPerMg),
  ...doseFor(stocked, current),
});

const supplyFields = ({ vial, mix }) => ({
  deadSpace: entryOf(mix.deadSpaceMl?.gt(0) ? mix.deadSpaceMl : null, 'mL'),
  price: entryOf(vial.price),
});

/** A blend's parts in this vial, which may be a larger or smaller one than the recipe. */
function partsIn({ vial, mix }) {
  if (!mix.parts?.length || mix.unit !== 'mg' || vial.form === 'liquid') return null;
  return partAmounts({ amount: mix.total, part: null }, mix.parts).map((part) => ({
    ...part,
    unit: 'mg',
  }));
}

function labelFields({ vial, mix }, parts) {
  const { unit, total, concentration } = mix;
  const confirmed = confirmedBy({ ...vial, parts });
  // After a top-up the label no longer explains the vial, and would give a wrong draw.
  if (vial.topUps.length) return { ...labelValues({ unit, total }), confirmed };
  const isByFormula = concentration && concentrationOf(vial)?.equals(concentration);
  const values = labelValues({
    ...vial,
    statedUnit: vial.statedUnit ?? (isByFormula ? null : unit),
  });
  const labelConcentration = { ...values.labelConcentration, isFilledIn: true };
  return { ...values, labelConcentration, confirmed };
}

export function reconstitutionFromVial(stocked, current) {
  const parts = partsIn(stocked);
  const form = {
    ...BLANK_RECONSTITUTION,
    ...sharedFields(stocked, current),
    ...supplyFields(stocked),
    ...labelFields(stocked, parts),
  };
  const entries = parts?.map(({ name, amount, unit }) => ({ name, amount: entryOf(amount, unit) }));
  return { ...form, ...withParts(form, entries ?? null) };
}

export const drawFromVial = (stocked, current) => ({
  ...BLANK_DRAW,
  draw: current.draw,
  ...sharedFields(stocked, current),
  ...supplyFields(stocked),
});

export const topUpFromVial = (stocked, current) => ({
  ...BLANK_TOP_UP,
  by: current.by,
  capacityMl: toExactText(capacityOf(stocked.vial)),
  ...sharedFields(stocked, current),
});

/** Lets go of the vial, keeping only a dose that the user typed. */
export const withoutVial = (blankForm, current) => ({
  ...blankForm,
  ...(hasOwnDose(current) && { dose: current.dose, dosePeptideId: current.dosePeptideId }),
});

/**
 * What changes in a form once its mix has been saved to a vial. Another peptide's dose goes, unless
 * the user saved the mix in order to log that very dose.
 */
export const onceSavedTo = (stocked, current, { keepsDose } = {}) => ({
  vialId: stocked.vial.id,
  unstocked: null,
  dosePeptideId: stocked.vial.peptideId,
  ...(!keepsDose &&
    !isDoseOf(current, stocked.vial.peptideId) &&
    usualDoseFields({ ...stocked, usual: null })),
});
