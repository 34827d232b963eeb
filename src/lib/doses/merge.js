import { convert } from '../draw/amounts';
import { exact } from '../numbers/exact';

function canMerge(first, second) {
  const isSame = (name) => (first[name] ?? null) === (second[name] ?? null);
  const areFromVials = [first, second].every((dose) => dose.vialId && !dose.secondVialId);
  // A dose that is saved already, or has a reminder of its own, needs a row of its own.
  const standsAlone = second.isEdit || second.reminderId;
  return isSame('peptideId') && isSame('part') && areFromVials && !standsAlone;
}

function merged(first, second) {
  const rest = canMerge(first, second) && convert(second.amount, second.unit, first.unit);
  if (!rest) return null;
  const whole = { ...first, amount: exact(first.amount).add(rest) };
  return first.vialId === second.vialId
    ? whole
    : { ...whole, secondVialId: second.vialId, secondAmount: rest };
}

/** Two draws of one peptide, one after the other, are a single dose and count as one. */
export const withLikeDosesMerged = (doses) =>
  doses.reduce((kept, dose) => {
    const both = kept.length > 0 && merged(kept.at(-1), dose);
    return both ? [...kept.slice(0, -1), both] : [...kept, dose];
  }, []);
