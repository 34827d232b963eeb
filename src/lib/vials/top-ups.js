import { concentrationAfterTopUp } from '../draw/top-up';
import { exact, toExactText } from '../numbers/exact';
import { amountLeftAt } from './ledger';

/** The vial with each top-up worked out again, from its `logs` and the concentration at `first`. */
export function replayTopUps(vial, logs, first = vial.topUps[0].from) {
  let concentration = exact(first);
  const topUps = vial.topUps.map((topUp) => {
    const from = toExactText(concentration);
    const left = amountLeftAt(vial, logs, topUp.at);
    if (left.gt(0)) {
      concentration = concentrationAfterTopUp({ left, concentration }, exact(topUp.addedMl));
    }
    return { ...topUp, from };
  });
  return { ...vial, topUps, concentration: toExactText(concentration) };
}

const isWorkedOut = (vial, logs) =>
  vial.topUps.length > 0 && replayTopUps(vial, logs).concentration === vial.concentration;

/**
 * A top-up dilutes what was left at the time, so a change to an earlier dose or to the label moves
 * the concentration. Each argument is {vial, logs}. One that the user stated since then stands.
 */
export const reworkTopUps = (before, after) =>
  isWorkedOut(before.vial, before.logs) ? replayTopUps(after.vial, after.logs) : after.vial;

/** The vial as if one of its top-ups had not been made. A concentration stated since stands. */
export function withoutTopUp(vial, logs, topUp) {
  const index = vial.topUps.indexOf(topUp);
  const later = { ...vial, topUps: vial.topUps.slice(index + 1) };
  const reworked = isWorkedOut({ ...vial, topUps: vial.topUps.slice(index) }, logs)
    ? replayTopUps(later, logs, topUp.from)
    : later;
  return { ...reworked, topUps: [...vial.topUps.slice(0, index), ...reworked.topUps] };
}
