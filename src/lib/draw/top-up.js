import { exact, exactOrNull, toExactText } from '../numbers/exact';
import { writeDerived } from '../numbers/write';
import { ask } from '../questions';
import { writeStrength } from './concentration';
import { confirming, isTooWeak } from './doubts';

export const USUAL_VIAL_CAPACITY_ML = exact(3);
const LEAST_LIQUID_ML = exact('0.02');

const liquidAfter = ({ left, concentration }, addedMl) => left.div(concentration).add(addedMl);

/** The concentration once diluent joins what is left. */
export const concentrationAfterTopUp = (mix, addedMl) => mix.left.div(liquidAfter(mix, addedMl));

/** The diluent that brings what is left down to a concentration; null if it is not lower. */
export const diluentToReach = ({ left, concentration }, target) =>
  target.lt(concentration) ? left.div(target).sub(left.div(concentration)) : null;

/** The most that a saved vial is known to hold: 3 mL, its first fill, or what the user confirmed. */
export function capacityOf({ total, concentration, topUps, capacityMl }) {
  const first = exactOrNull(topUps?.[0]?.from ?? concentration);
  return [first && exact(total).div(first), exactOrNull(capacityMl)].reduce(
    (most, volumeMl) => (volumeMl?.gt(most) ? volumeMl : most),
    USUAL_VIAL_CAPACITY_ML,
  );
}

function overfillDoubt({ mix, addedMl, capacityMl }) {
  const liquidMl = liquidAfter(mix, addedMl);
  if (liquidMl.lte(capacityMl)) return null;
  const [added, liquid, known] = [addedMl, liquidMl, capacityMl].map((ml) =>
    writeDerived(ml, 'mL'),
  );
  return {
    code: `overfill:${toExactText(liquidMl)}`,
    title: 'Is the vial that large?',
    message: `Adding ${added} makes ${liquid} of liquid, which is more than a ${known} vial holds. Is your vial that large?`,
    choices: [confirming(`Yes, it holds ${liquid}`)],
  };
}

function weakDoubt({ mix, addedMl }) {
  const after = { ...mix, concentration: concentrationAfterTopUp(mix, addedMl), isStated: false };
  if (!isTooWeak(after) || isTooWeak(mix)) return null;
  return {
    code: `strength:${toExactText(after.concentration)}`,
    title: 'Check the figures',
    message: `Adding ${writeDerived(addedMl, 'mL')} makes ${writeStrength(after)}, far weaker than most vials. Is that right?`,
    choices: [confirming(`Yes, ${writeStrength(after)}`)],
  };
}

/** For figures that were typed: an amount left and a concentration that make next to no liquid. */
export function dregsDoubt({ left, concentration }) {
  const liquidMl = left && concentration && left.div(concentration);
  if (!liquidMl?.lt(LEAST_LIQUID_ML)) return null;
  const liquid = writeDerived(liquidMl, 'mL');
  return {
    code: `dregs:${toExactText(liquidMl)}`,
    title: 'Check the figures',
    message: `That is only ${liquid} of liquid. Check the units of the amount left and the concentration.`,
    choices: [confirming(`Yes, ${liquid} is left`)],
  };
}

/** What looks wrong about adding `addedMl` to a `mix`, in a vial that holds `capacityMl`. */
export const topUpDoubts = (topUp) => [weakDoubt(topUp), overfillDoubt(topUp)].filter(Boolean);

/** For an action: asks about those doubts. Its `capacityMl` is null unless the vial proved larger. */
export function settleTopUp(answers, topUp) {
  for (const doubt of topUpDoubts(topUp)) ask(answers, doubt);
  return { capacityMl: overfillDoubt(topUp) && liquidAfter(topUp.mix, topUp.addedMl) };
}
