import { convert } from '../doses/amounts';
import { writeDerived, writeTyped } from '../numbers/write';

export const DISCLAIMER = 'Education only — not medical advice';
export const IU_IS_NOT_UNITS =
  'IU measure the peptide and syringe units measure volume. They are different things.';

export const OTHER_MASS_UNIT = { mg: 'mcg', mcg: 'mg' };

/** An amount in mg or IU, restated in the unit people read it in: mcg below 1 mg. */
export function inHandyUnit(amount, stockUnit) {
  const unit = stockUnit === 'mg' && amount.lt(1) ? 'mcg' : stockUnit;
  return { amount: convert(amount, stockUnit, unit), unit };
}

export function writeHandy(stockAmount, stockUnit) {
  const { amount, unit } = inHandyUnit(stockAmount, stockUnit);
  return writeDerived(amount, unit);
}

/** A dose as its owner gave it. One worked out from a draw is a derived value. */
export const writeGivenDose = ({ amount, unit, derived }) =>
  (derived ? writeDerived : writeTyped)(amount, unit);

/** A fraction of the whole as a size in per cent: "6.7%". */
export function writePercent(share) {
  const percent = share.abs().mul(100).round(1);
  return percent.equals(0) && !share.equals(0) ? '<0.1%' : `${writeTyped(percent)}%`;
}

export const writeError = (share) => `${share.lt(0) ? '−' : '+'}${writePercent(share)}`;
