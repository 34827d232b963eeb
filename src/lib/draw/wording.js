import { convert, crossesIu } from './amounts';
import { exact } from '../numbers/exact';
import { writeDerived, writeTyped } from '../numbers/write';

export const DISCLAIMER = 'Education only — not medical advice';
export const IU_IS_NOT_UNITS =
  'IU measure the peptide and syringe units measure volume. They are different things.';

const TINY_PERCENT = '<0.1%';

export const OTHER_MASS_UNIT = { mg: 'mcg', mcg: 'mg' };

/** An amount in mg or IU, restated in the unit people read it in: mcg below 1 mg. */
function inHandyUnit(amount, from) {
  const unit = from === 'mg' && amount.lt(1) ? 'mcg' : from;
  return { amount: convert(amount, from, unit), unit };
}

/** An amount of a mix, in mg where its label gives mg/mL and otherwise in the handy unit. */
export const inLabelUnit = (amount, { unit, statedUnit }) =>
  statedUnit === unit ? { amount, unit } : inHandyUnit(amount, unit);

/** "250 mcg = 0.25 mg", for a good reading of a mass or of a mass per mL. */
export function inBothUnits({ value, unit }) {
  const [amountUnit] = unit.split('/');
  const other = OTHER_MASS_UNIT[amountUnit];
  if (!value || !other) return null;
  const restated = writeTyped(convert(value, amountUnit, other), unit.replace(amountUnit, other));
  return `${writeTyped(value, unit)}${restated.startsWith('≈') ? ', or' : ' ='} ${restated}`;
}

export function writeHandy(stockAmount, from, write = writeDerived) {
  const { amount, unit } = inHandyUnit(stockAmount, from);
  return write(amount, unit);
}

/** A dose as its owner gave it. One worked out from a draw is a derived value. */
export const writeGivenDose = ({ amount, unit, derived }) =>
  (derived ? writeDerived : writeTyped)(amount, unit);

/** Whether a plan's `amount` is the typed dose itself, with at most its point moved. */
export const isAsTyped = ({ dose, mix }) =>
  !dose.derived && dose.part == null && !crossesIu(dose.unit, mix.unit);

export const writeDeadSpace = (volumeMl) =>
  volumeMl && exact(volumeMl).gt(0) && `${writeTyped(volumeMl, 'mL')} dead space`;

/** A fraction of the whole as a size in per cent: "6.7%". */
export function writePercent(share) {
  const percent = share.abs().mul(100).round(1);
  return percent.equals(0) && !share.equals(0) ? TINY_PERCENT : `${writeTyped(percent)}%`;
}

export function writeError(share) {
  const [sign, word] = share.lt(0) ? ['−', 'less'] : ['+', 'more'];
  const size = writePercent(share);
  return size === TINY_PERCENT ? `${size} ${word}` : `${sign}${size}`;
}

export const countWarnings = ({ length }) => (length ? writeTyped(length, 'warnings') : null);
