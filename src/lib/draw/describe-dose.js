import { exact } from '../numbers/exact';
import { writeDerived, writeTyped } from '../numbers/write';
import { factLine, listOf } from '../words';
import { convert, partAmounts, wholeAmount, withdrawal } from './amounts';

/** "250 mcg", or for a blend "500 mcg of B" or "3.5 mg of the whole blend". */
export function writeDose({ amount, unit, part }, { parts }) {
  if (!parts.length) return writeTyped(amount, unit);
  return `${writeTyped(amount, unit)} of ${part == null ? 'the whole blend' : parts[part].name}`;
}

/** "BPC-157 · 250 mcg". */
export const writeNamedDose = (dose, peptide) => factLine(peptide.name, writeDose(dose, peptide));

/** The other side of a blend's dose: what each part delivers, and the whole. Null for no blend. */
export function writeBlendBreakdown(dose, { parts }) {
  if (!parts.length) return null;
  const each = partAmounts(dose, parts).map(
    ({ name, amount }) => `${writeDerived(amount, dose.unit)} of ${name}`,
  );
  const whole = wholeAmount(dose, parts);
  const unit = dose.unit === 'mcg' && whole.gte(1000) ? 'mg' : dose.unit;
  return `${listOf(each)}: ${writeDerived(convert(whole, dose.unit, unit), unit)} in all`;
}

/** What a log took from its vial, where dead space or IU per mg keeps the dose from saying so. */
export function writeDeduction(log, { unit }, { parts }) {
  if (!log.deducted) return null;
  const plain = withdrawal(log, { unit, parts })?.amount;
  if (plain?.equals(exact(log.deducted))) return null;
  return `${writeDerived(log.deducted, unit)} off the vial${plain ? ', with dead space' : ''}`;
}
