import { convert } from '../draw/amounts';
import { exact } from '../numbers/exact';

function merged(first, second) {
  const isAlike = ['peptideId', 'part'].every(
    (name) => (first[name] ?? null) === (second[name] ?? null),
  );
  const areFromVials = [first, second].every((dose) => dose.vialId && !dose.secondVialId);
  const rest =
    isAlike && areFromVials && !second.isEdit && convert(second.amount, second.unit, first.unit);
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
