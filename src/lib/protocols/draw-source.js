import { planDraw } from '../draw/plan';
import { syringeById } from '../draw/syringes';
import { defaultVial } from '../vials/default-vial';
import { mixOf } from '../vials/mix';
import { nextVial } from '../vials/next-vial';

/**
 * The `vial`, `mix` and `syringe` that a peptide's next dose would be drawn with. There is no vial
 * where those in use differ in strength, since syringe units would then mean two different doses.
 */
export function drawSourceOf(state, peptideId, now) {
  const peptide = state.peptides.get(peptideId);
  const inUse = peptide && defaultVial(state, { peptideId }, now);
  const sealed = inUse && !inUse.choices.length && nextVial(state, peptideId, now)?.vial;
  const vial = inUse?.vial || sealed || null;
  return {
    vial,
    mix: vial && mixOf(vial, peptide),
    syringe: syringeById(vial?.syringeId ?? state.settings.syringeId),
  };
}

/** A protocol outlasts its vial, so its dose is held against a full one. Null with no dose or vial. */
export const planScheduledDraw = (dose, { mix, syringe }) =>
  dose && mix && planDraw({ dose, mix: { ...mix, left: mix.total }, syringe });
