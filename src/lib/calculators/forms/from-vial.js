import { partAmounts } from '../../draw/amounts';
import { exactOrNull } from '../../numbers/exact';
import { entryOf, filledEntry } from '../../numbers/read';
import { concentrationOf } from '../../draw/concentration';
import { BLANK_DRAW } from './draw';
import { BLANK_RECONSTITUTION, withParts } from './reconstitution';
import { BLANK_TOP_UP } from './top-up';

/*
 * Each fills a calculator from `saved`: a vial, its mix, and the user's `usual` dose of its
 * peptide, if any. A dose that the user typed into the `current` form is kept instead, unless its
 * `dosePeptideId` says that it was meant for another peptide.
 */

const isDoseOf = (form, peptideId) => (form.dosePeptideId ?? peptideId) === peptideId;

// A dose of one part of a blend would mean something else with another vial.
const hasOwnDose = ({ dose, dosePart }) => dose.text && !dose.isFilledIn && dosePart === null;

const usualDoseFields = ({ usual }) => ({
  dose: filledEntry(usual?.amount, usual?.unit ?? 'mcg'),
  dosePart: usual?.part ?? null,
});

function doseFor(saved, current) {
  const dosePeptideId = saved.vial.peptideId;
  const isKept = hasOwnDose(current) && isDoseOf(current, dosePeptideId);
  return { dosePeptideId, ...(isKept ? { dose: current.dose } : usualDoseFields(saved)) };
}

const sharedFields = (saved, current) => ({
  vialId: saved.vial.id,
  iuPerMg: entryOf(saved.mix.iuPerMg),
  ...doseFor(saved, current),
});

const vialFields = ({ vial, mix }) => ({
  vialAmount: entryOf(mix.total, mix.unit),
  deadSpace: entryOf(mix.deadSpaceMl?.gt(0) ? mix.deadSpaceMl : null, 'mL'),
  price: entryOf(vial.price),
});

/** The diluent, and the label's figure where that is what the vial goes by. */
function liquidFields({ vial, mix }) {
  const diluent = entryOf(vial.diluentMl, 'mL');
  const byFormula = concentrationOf({ total: mix.total, diluentMl: exactOrNull(vial.diluentMl) });
  if (!mix.concentration || byFormula?.equals(mix.concentration)) return { diluent };
  // After a top-up the first diluent no longer explains the vial, and would give a wrong draw.
  if (vial.topUps.length) return {};
  const label = filledEntry(mix.concentration, `${mix.unit}/mL`);
  return label.text ? { diluent, label } : {};
}

/** A blend's parts in this vial, which may be a larger or smaller one than the recipe. */
function partsIn({ mix }) {
  if (!mix.parts?.length || mix.unit !== 'mg') return null;
  const parts = partAmounts({ amount: mix.total, part: null }, mix.parts);
  return parts.map(({ name, amount }) => ({ name, amount: entryOf(amount, 'mg') }));
}

export function reconstitutionFromVial(saved, current) {
  const form = {
    ...BLANK_RECONSTITUTION,
    ...sharedFields(saved, current),
    ...vialFields(saved),
    ...liquidFields(saved),
  };
  return { ...form, ...withParts(form, partsIn(saved)) };
}

export const drawFromVial = (saved, current) => ({
  ...BLANK_DRAW,
  draw: current.draw,
  ...sharedFields(saved, current),
  ...vialFields(saved),
});

export const topUpFromVial = (saved, current) => ({
  ...BLANK_TOP_UP,
  by: current.by,
  ...sharedFields(saved, current),
});

/** Lets go of the vial, keeping only a dose that the user typed. */
export const withoutVial = (blankForm, current) => ({
  ...blankForm,
  ...(hasOwnDose(current) && { dose: current.dose, dosePeptideId: current.dosePeptideId }),
});

/** What changes in a form once its mix has been saved to a vial. */
export const onceSavedTo = (saved, current) => ({
  vialId: saved.vial.id,
  goneVial: null,
  dosePeptideId: saved.vial.peptideId,
  ...(!isDoseOf(current, saved.vial.peptideId) && usualDoseFields(saved)),
});
