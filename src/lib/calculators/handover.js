import { roundToSignificant, toDecimal, toExactText } from '../numbers/exact';
import { SIGNIFICANT_DIGITS, writeTyped } from '../numbers/write';
import { canHold, isInVial } from './vial-match';

/** Log Dose knows a blend's parts only from its peptide, so a typed blend has to be saved first. */
export const isUnsavedBlend = (mix, saved) => Boolean(mix?.parts?.length) && !saved;

/**
 * The `params` that open Log Dose on this same draw. `saved` is the vial that the figures came
 * from, if any. A dose that no typed text could hold is rounded, and the `note` says so.
 */
export function handOverToLog({ dose, mix, syringe }, saved) {
  const peptideId = saved && canHold(saved.mix, mix) ? saved.vial.peptideId : dose.peptideId;
  const vialId = saved && isInVial(saved.mix, mix) ? saved.vial.id : null;
  const exactText = toDecimal(dose.amount);
  const text = exactText || toDecimal(roundToSignificant(dose.amount, SIGNIFICANT_DIGITS));
  const params = {
    peptideId,
    vialId,
    amount: text,
    unit: dose.unit,
    part: dose.part,
    iuPerMg: toExactText(mix.iuPerMg),
    syringeId: syringe.id,
    ...(!vialId && { concentration: toExactText(mix.concentration), mixUnit: mix.unit }),
  };
  return {
    params: Object.fromEntries(Object.entries(params).filter(([, value]) => value != null)),
    note: exactText ? null : `The log will round this dose to ${writeTyped(text, dose.unit)}.`,
  };
}

/**
 * The mix to save on a new vial, or on a `saved` one, which keeps whatever is left undefined. A
 * blank dead space clears the vial's only from a form that was `filledFromIt`, and so showed it.
 */
export function handOverToVial({ mix, diluentMl, price }, syringe, saved, filledFromIt) {
  const isSameLiquid = saved && isInVial(saved.mix, mix);
  return {
    diluentMl: diluentMl ?? (isSameLiquid ? undefined : null),
    concentration: mix.concentration,
    syringeId: syringe.id,
    deadSpaceMl: mix.deadSpaceMl ?? (filledFromIt ? null : undefined),
    iuPerMg: mix.iuPerMg ?? undefined,
    price: price ?? undefined,
  };
}
