import { describeChangeSince } from '../draw/units-change';
import { syringeById } from '../draw/syringes';
import { lastDraw } from '../history/last-dose';
import { toExactText } from '../numbers/exact';
import { usualDose } from '../schedule/usual-dose';
import { addDays, dayOf } from '../time/days';
import { mixOf } from './mix';
import { earlierDay } from './stock';

/*
 * An opening is what the user gives on mixing or opening a vial: {diluentMl, concentration,
 * statedUnit, statedPerMl, reconstitutedAt, useBy, useWithinDays, syringeId, deadSpaceMl, iuPerMg,
 * price}. Whatever it leaves undefined stays as the vial has it.
 */
const AMOUNTS = ['diluentMl', 'concentration', 'statedPerMl', 'deadSpaceMl', 'iuPerMg', 'price'];

/** The label's use-by, uncut by a printed expiry. A vial that has none saved may imply one. */
export const labelUseBy = ({ useBy, expiresAt, printedExpiry }) =>
  useBy ?? (expiresAt === printedExpiry ? null : expiresAt);

/** The concentration that a vial was opened at, before any top-up. */
export const firstConcentration = (vial) => vial.topUps[0]?.from ?? vial.concentration;

function lifeOf(vial, opening, openedOn) {
  const isGiven = opening.useBy !== undefined || opening.useWithinDays !== undefined;
  const { useBy = null, useWithinDays = null } = isGiven
    ? opening
    : { useBy: labelUseBy(vial), useWithinDays: vial.useWithinDays };
  const day = useWithinDays === null ? useBy : addDays(openedOn, useWithinDays);
  return { useBy: day, useWithinDays, expiresAt: earlierDay(day, vial.printedExpiry) };
}

/** The vial as mixed or opened on another day. A use-by that was given as a date stays. */
export const mixedOn = (vial, day) => ({
  ...vial,
  ...(vial.useWithinDays !== null && lifeOf(vial, {}, day)),
  reconstitutedAt: day,
});

/** The vial in use with this opening. What is left in it never changes. */
export function opened(vial, opening, now) {
  const given = AMOUNTS.filter((name) => opening[name] !== undefined);
  const { syringeId = vial.syringeId, statedUnit = vial.statedUnit } = opening;
  const reconstitutedAt = opening.reconstitutedAt ?? vial.reconstitutedAt ?? dayOf(now);
  return {
    ...vial,
    ...Object.fromEntries(given.map((name) => [name, toExactText(opening[name])])),
    ...(vial.form === 'liquid' && { diluentMl: null }),
    ...lifeOf(vial, opening, reconstitutedAt),
    syringeId,
    statedUnit,
    reconstitutedAt,
    ...(reconstitutedAt !== vial.reconstitutedAt && { datedAt: now, doubt: null }),
    state: vial.state === 'on_hand' ? 'in_use' : vial.state,
  };
}

export const syringeOf = ({ settings }, vial) => syringeById(vial?.syringeId ?? settings.syringeId);

/** "250 mcg is now 15 units. It was 10.", where a vial would move the user's mark; or null. */
export function describeNewUnits(state, vial) {
  const last = lastDraw(state, vial.peptideId);
  if (!last) return null;
  const peptide = state.peptides.get(vial.peptideId);
  return describeChangeSince(last, {
    mix: mixOf(vial, peptide),
    parts: peptide.parts,
    syringe: syringeOf(state, vial),
    dose: usualDose(state, vial.peptideId),
  });
}
