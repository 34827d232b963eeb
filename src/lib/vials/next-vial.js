import { withdrawal } from '../draw/amounts';
import { concentrationOf, strengthOf, writeStrength } from '../draw/concentration';
import { writeTyped } from '../numbers/write';
import { usualDose } from '../schedule/usual-dose';
import { dayOf } from '../time/days';
import { lastVialOf } from './default-vial';
import { productOf } from './groups';
import { mixOf } from './mix';
import { describeNewUnits, firstConcentration, opened } from './opening';
import { isExpiredOn, vialsInUse, vialsOf, wasOpened } from './stock';

/** The vial whose opening is offered again: the one last drawn from, or else the newest opened. */
export function lastOpened(state, peptideId) {
  const isOne = (vial) => vial.peptideId === peptideId && wasOpened(vial);
  const drawn = lastVialOf(state, peptideId);
  const inUse = vialsInUse(state, peptideId);
  const newer = inUse.findLast((vial) => !drawn || vial.reconstitutedAt > drawn.reconstitutedAt);
  return newer ?? drawn ?? state.vials.newest(1, { matches: isOne })[0] ?? null;
}

function powderLike(vial, last) {
  if (last?.form !== 'powder' || last.unit !== vial.unit) return {};
  const { diluentMl, statedUnit } = last;
  // A stated strength belongs to its label, so it does not carry over to a vial of another size.
  if (statedUnit && last.total === vial.total) {
    return { diluentMl, statedUnit, concentration: firstConcentration(last) };
  }
  return { diluentMl, concentration: concentrationOf({ total: vial.total, diluentMl }) };
}

/** The `last` vial's opening, as it applies to a sealed one. A use-by date is never carried over. */
export const openingLike = (vial, last) => ({
  ...(vial.form === 'powder' && powderLike(vial, last)),
  useWithinDays: last?.form === vial.form ? last.useWithinDays : null,
  syringeId: last?.syringeId ?? vial.syringeId,
  deadSpaceMl: last?.deadSpaceMl ?? vial.deadSpaceMl,
  iuPerMg: vial.iuPerMg ?? (last && productOf(last) === productOf(vial) ? last.iuPerMg : null),
});

/** Sealed vials in the order they are offered: like the `last` first, then as they were given. */
export function inStartingOrder(sealed, last) {
  const product = last && productOf(last);
  const isLike = (vial) => productOf(vial) === product;
  return [...sealed.filter(isLike), ...sealed.filter((vial) => !isLike(vial))];
}

/** The sealed vial to start next, with the last opening offered again; null if none is usable. */
export function nextVial(state, peptideId, now) {
  const today = dayOf(now);
  const sealed = vialsOf(state, peptideId, 'on_hand').filter((vial) => !isExpiredOn(vial, today));
  if (!sealed.length) return null;
  const last = lastOpened(state, peptideId);
  const [vial] = inStartingOrder(sealed, last);
  const opening = openingLike(vial, last);
  return { vial, opening, isReady: Boolean(opening.concentration ?? vial.concentration) };
}

/** The vial in use that a new one would replace: it is expired, or holds less than a usual dose. */
export function spentVial(state, peptideId, now) {
  const dose = usualDose(state, peptideId);
  return vialsInUse(state, peptideId).find((vial) => {
    const mix = mixOf(vial, state.peptides.get(peptideId));
    return isExpiredOn(vial, dayOf(now)) || (dose && withdrawal(dose, mix)?.cost.gt(mix.left));
  });
}

/** The figures that starting a vial would save, and how they move the user's mark. */
export function describeOpening(state, { vial, opening }, now) {
  const next = opened(vial, opening, now);
  const liquid = next.diluentMl
    ? ` with ${writeTyped(next.diluentMl, 'mL')} of diluent`
    : next.concentration && ` at ${writeStrength(strengthOf(next))}`;
  const life = next.useWithinDays && `, to use within ${writeTyped(next.useWithinDays, 'days')}`;
  const sentence = `A sealed ${writeTyped(vial.total, vial.unit)} vial${liquid || ''}${life || ''}.`;
  return [sentence, describeNewUnits(state, next)].filter(Boolean).join(' ');
}
