import { toExactText } from '../numbers/exact';
import { indexOfPart } from '../peptides/blends';
import { canHold, isInVial } from './vial-match';

/** Log Dose knows a blend's parts only from its peptide, so a typed blend has to be saved first. */
export const isUnsavedBlend = (mix, stocked) => Boolean(mix?.parts?.length) && !stocked;

const figuresOf = (mix) => ({
  concentration: toExactText(mix.concentration),
  mixUnit: mix.unit,
  statedUnit: mix.statedUnit,
  total: toExactText(mix.total),
  diluentMl: toExactText(mix.diluentMl),
  deadSpaceMl: toExactText(mix.deadSpaceMl),
});

/**
 * A planned draw as Log Dose takes it. `stocked` is the vial that the figures came from, and
 * `peptide` the one that the form names without a vial. Figures that no longer fit the vial's label
 * are another vial's, so they name neither it nor its peptide.
 */
export function handOverToLog({ dose, mix, syringe }, { stocked, peptide } = {}) {
  const { vial, mix: vialMix } = stocked && canHold(stocked.mix, mix) ? stocked : {};
  const isSealed = vial?.state === 'on_hand';
  const isInUse = vial && !isSealed && isInVial(vialMix, mix);
  // A typed blend may list its parts in another order than its peptide does.
  const part = vial && dose.part != null && indexOfPart(vialMix.parts, mix.parts[dose.part].name);
  const draw = {
    peptideId: vial?.peptideId ?? peptide?.id,
    amount: toExactText(dose.amount),
    unit: dose.unit,
    part: Number.isInteger(part) ? part : null,
    iuPerMg: toExactText(mix.iuPerMg),
    syringeId: syringe.id,
    ...(isInUse ? { vialId: vial.id } : figuresOf(mix)),
    ...(isSealed && { sealedVialId: vial.id }),
  };
  return Object.fromEntries(Object.entries(draw).filter(([, value]) => value != null));
}

/**
 * The opening to save on a new vial, or on a `target` one, which keeps whatever is left undefined.
 * A blank dead space clears the vial's only from a form that was `filledFromIt`, and so showed it.
 */
export function handOverToVial({ mix, price }, syringe, target, filledFromIt) {
  const keepsLabel = target && isInVial(target.mix, mix) && !mix.diluentMl;
  return {
    ...(!keepsLabel && {
      diluentMl: mix.diluentMl ?? null,
      statedUnit: mix.statedUnit ?? null,
      statedPerMl: mix.statedPerMl ?? null,
    }),
    concentration: mix.concentration,
    syringeId: syringe.id,
    deadSpaceMl: mix.deadSpaceMl ?? (filledFromIt ? null : undefined),
    iuPerMg: mix.iuPerMg ?? undefined,
    price: price ?? undefined,
  };
}
