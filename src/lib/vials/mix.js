import { strengthOf } from '../draw/concentration';
import { exact, exactOrNull } from '../numbers/exact';
import { hasFutureEvent, isBefore, withEventsPast } from './events';
import { amountLeft, countsAgainst, drawsFrom, drawsOf, withDraws } from './ledger';

/** A saved vial as a mix to draw from. */
export const mixOf = (vial, peptide) => ({
  ...strengthOf(vial),
  total: exact(vial.total),
  left: amountLeft(vial),
  iuPerMg: exactOrNull(vial.iuPerMg),
  deadSpaceMl: exactOrNull(vial.deadSpaceMl),
  parts: peptide.parts,
});

/** The vial as a dose taken at `takenAt` and saved `now` finds it, with no event still to come. */
export const vialAsOf = (state, vial, now, takenAt = now) =>
  hasFutureEvent(vial, now)
    ? withEventsPast(vial, drawsFrom(state, vial.id), now, Math.min(takenAt, now))
    : vial;

/**
 * The mix that a dose is drawn from, which was stronger before any later top-up. What the saved row
 * `edited` took is given back. A dose that a later correction `isCovered` by cannot run short.
 */
export function mixForDose(state, stored, { id, takenAt, edited }, now) {
  const vial = vialAsOf(state, stored, now, takenAt);
  const refunded = edited ? withDraws(vial, { removed: drawsOf(edited) }) : vial;
  const mix = mixOf(refunded, state.peptides.get(vial.peptideId));
  const isCovered = !countsAgainst(vial, { id, takenAt });
  const later = vial.topUps.findIndex((topUp) => isBefore({ id, takenAt }, topUp));
  const then = later >= 0 && {
    ...vial,
    concentration: vial.topUps[later].from,
    topUps: vial.topUps.slice(0, later),
  };
  return {
    ...mix,
    ...(then && strengthOf(then)),
    left: isCovered ? mix.total : mix.left,
    isCovered,
  };
}

export const sameStrength = (a, b) => a.unit === b.unit && a.concentration === b.concentration;
