import { syringeById } from '../../draw/syringes';
import { canHold, isInVial } from '../vial-match';
import { BLANK_DRAW } from './draw';
import { drawFromVial, reconstitutionFromVial, topUpFromVial, withoutVial } from './from-vial';
import { BLANK_RECONSTITUTION, solveReconstitution } from './reconstitution';
import { BLANK_TOP_UP } from './top-up';

/*
 * A vial can change while a form is tied to it: by a dose, a top-up, another calculator or another
 * tab. Each export takes the form and its vial `before` and `after` (null once it is empty,
 * discarded or deleted), and gives the form as it should now be.
 */

const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

const noteGone = (form, { peptide }) => ({
  ...form,
  vialId: null,
  unstocked: { peptide, note: 'This vial is now empty or removed.' },
});

/** Takes over each field that the vial changed, and all the `mixFields` if its mix changed. */
function refill(form, before, after, { blankForm, fill, mixFields, keepsMix }) {
  if (after.vial.peptideId !== before.vial.peptideId) return fill(after, form);
  const [was, now] = [before, after].map((stocked) => fill({ ...stocked, usual: null }, blankForm));
  // The dose is the user's, and no change to the vial may touch it.
  const changed = Object.keys(now).filter(
    (name) => name !== 'dose' && !isSame(was[name], now[name]),
  );
  const isRemixed =
    after.vial.concentration !== before.vial.concentration ||
    changed.some((name) => mixFields.includes(name));
  const names = [
    ...changed.filter((name) => !mixFields.includes(name)),
    ...(isRemixed && !keepsMix ? mixFields : []),
  ];
  return { ...form, ...Object.fromEntries(names.map((name) => [name, now[name]])) };
}

// These forms hide their figures behind the vial, so none may be left once it has gone.
const follower = (kind) => (form, before, after) =>
  after ? refill(form, before, after, kind) : noteGone(withoutVial(kind.blankForm, form), before);

export const followDraw = follower({
  blankForm: BLANK_DRAW,
  fill: drawFromVial,
  mixFields: ['form', 'amount', 'labelConcentration', 'strength', 'liquid'],
});

export const followTopUp = follower({
  blankForm: BLANK_TOP_UP,
  fill: topUpFromVial,
  // Left in place, they would make the same top-up a second time.
  mixFields: ['added', 'wanted', 'confirmed'],
});

export function followReconstitution(form, before, after) {
  const { label, mix } = solveReconstitution(form, syringeById(null));
  // With another labelled amount typed, the figures are no longer this vial's.
  if (!canHold(before.mix, label)) return form;
  if (!after) return noteGone(form, before);
  return refill(form, before, after, {
    blankForm: BLANK_RECONSTITUTION,
    fill: reconstitutionFromVial,
    mixFields: [
      'form',
      'amount',
      'parts',
      'diluent',
      'labelConcentration',
      'strength',
      'strengthPer',
      'liquid',
    ],
    // What was typed stays as typed when it is what the vial now holds.
    keepsMix: Boolean(mix) && isInVial(after.mix, mix),
  });
}
