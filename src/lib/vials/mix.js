import { exact, exactOrNull } from '../numbers/exact';
import { amountLeft, precedes } from './ledger';

/** A saved vial as a mix to draw from. */
export const mixOf = (vial, peptide) => ({
  unit: vial.unit,
  total: exact(vial.total),
  left: amountLeft(vial),
  concentration: exactOrNull(vial.concentration),
  iuPerMg: exactOrNull(vial.iuPerMg),
  deadSpaceMl: exactOrNull(vial.deadSpaceMl),
  parts: peptide.parts,
});

/** The concentration at an instant, which was higher before any top-up since. */
export const concentrationAt = (vial, instant) =>
  exactOrNull(vial.topUps.find(({ at }) => precedes(instant, at))?.from ?? vial.concentration);

export const sameStrength = (a, b) => a.unit === b.unit && a.concentration === b.concentration;
