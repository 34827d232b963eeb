import { concentrationAfterTopUp } from '../draw/top-up';
import { exact, toExactText } from '../numbers/exact';
import { amountBefore } from './ledger';

// Saved amounts are rounded once they grow long, so two workings of one figure can differ this much.
const ROUNDING = exact('0.000000000001');

export const agree = (a, b) => exact(a).div(exact(b)).sub(1).abs().lte(ROUNDING);

/** The vial with each top-up worked out again, from its `draws` and the concentration at `first`. */
export function replayTopUps(vial, draws, first = vial.topUps[0].from) {
  let concentration = first;
  const topUps = vial.topUps.map((topUp) => {
    const from = concentration;
    const mix = { left: amountBefore(vial, draws, topUp), concentration: exact(from) };
    if (mix.left.gt(0)) {
      concentration = toExactText(concentrationAfterTopUp(mix, exact(topUp.addedMl)));
    }
    return { ...topUp, from };
  });
  return { ...vial, topUps, concentration };
}

const isWorkedOut = (vial, draws) =>
  vial.topUps.length > 0 && agree(replayTopUps(vial, draws).concentration, vial.concentration);

/**
 * A top-up dilutes what was left at the time, so a change to an earlier dose or to the label moves
 * the concentration. Each argument is {vial, draws}. One that the user stated since then stands.
 */
export function reworkTopUps(before, after) {
  if (!isWorkedOut(before.vial, before.draws)) return after.vial;
  const reworked = replayTopUps(after.vial, after.draws);
  const isUnmoved =
    agree(reworked.concentration, after.vial.concentration) &&
    reworked.topUps.every(({ from }, index) => agree(from, after.vial.topUps[index].from));
  return isUnmoved ? after.vial : reworked;
}

/** The vial as if one of its top-ups had not been made. A concentration stated since stands. */
export function withoutTopUp(vial, draws, topUp) {
  const index = vial.topUps.indexOf(topUp);
  const later = { ...vial, topUps: vial.topUps.slice(index + 1) };
  const reworked = isWorkedOut({ ...vial, topUps: vial.topUps.slice(index) }, draws)
    ? replayTopUps(later, draws, topUp.from)
    : later;
  return { ...reworked, topUps: [...vial.topUps.slice(0, index), ...reworked.topUps] };
}
