import { clamp, exact, sum, toExactText, ZERO } from '../numbers/exact';
import { isBefore } from './events';

/** What a dose took from each vial: one draw, two if it finished a vial, or none. */
export const drawsOf = (log) =>
  [
    { vialId: log.vialId, deducted: log.deducted, volumeMl: log.volumeMl },
    { vialId: log.secondVialId, deducted: log.secondDeducted, volumeMl: log.secondVolumeMl },
  ]
    .filter(({ vialId }) => vialId)
    .map((draw) => ({ ...draw, id: log.id, takenAt: log.takenAt, log }));

/** The draws from one vial, newest first. */
export const drawsFrom = ({ doseLogs }, vialId) =>
  [...doseLogs.where('vialId', vialId), ...doseLogs.where('secondVialId', vialId)]
    .flatMap(drawsOf)
    .filter((draw) => draw.vialId === vialId)
    .sort((a, b) => b.takenAt - a.takenAt);

/*
 * A vial's `balance` is its last correction (or its label) less the draws and losses since. It may
 * fall below zero, so that deleting a dose which overdrew the vial gives back only what was there.
 */
export const amountLeft = (vial) => clamp(exact(vial.balance), ZERO, exact(vial.total));

export const isLow = (vial) => amountLeft(vial).lte(exact(vial.lowStockThreshold));

/** False for a draw from before a correction, which already counted it. */
export const countsAgainst = ({ corrections }, draw) =>
  !corrections.some((correction) => isBefore(draw, correction));

function stateAt(vial, balance) {
  if (vial.state === 'discarded') return vial.state;
  if (balance.lte(0)) return 'empty';
  return vial.state === 'empty' ? 'in_use' : vial.state;
}

/** The vial with a new balance. One that is lifted above its threshold can alert again. */
export function withBalance(vial, balance) {
  const next = { ...vial, balance: toExactText(balance), state: stateAt(vial, balance) };
  return isLow(next) ? next : { ...next, alerted: vial.alerted.filter((mark) => mark !== 'low') };
}

const drawn = (draws) => sum(draws.map(({ deducted }) => deducted ?? ZERO));

const charge = (vial, draws) =>
  drawn(draws.filter((draw) => draw.vialId === vial.id && countsAgainst(vial, draw)));

/** The vial once the `removed` draws are given back and the `added` ones taken. */
export function withDraws(vial, { removed = [], added = [] }) {
  const balance = exact(vial.balance).add(charge(vial, removed)).sub(charge(vial, added));
  // A restored vial can have more to give back than it holds.
  return withBalance(vial, balance.gt(exact(vial.total)) ? exact(vial.total) : balance);
}

/** The last of these corrections, or else the label, less the draws and losses that follow it. */
function remainder(total, { corrections, losses, draws }) {
  const correction = corrections.at(-1);
  const lost = losses.filter(({ order }) => order > (correction?.order ?? 0));
  return exact(correction?.left ?? total)
    .sub(drawn(draws.filter((draw) => countsAgainst({ corrections }, draw))))
    .sub(sum(lost.map(({ amount }) => amount)));
}

export const balanceByHistory = (vial, draws) => remainder(vial.total, { ...vial, draws });

/** What a vial held just before an event, or before an instant given as {at, covers: []}. */
export function amountBefore(vial, draws, event) {
  const isEarlier = ({ order, at }) => (event.order ? order < event.order : at <= event.at);
  const left = remainder(vial.total, {
    corrections: vial.corrections.filter(isEarlier),
    losses: vial.losses.filter(isEarlier),
    draws: draws.filter((draw) => isBefore(draw, event)),
  });
  // A restored vial can hold less than its label and its doses explain.
  return vial.corrections.length ? left : left.add(unexplained(vial, draws));
}

export const unexplained = (vial, draws) => exact(vial.balance).sub(balanceByHistory(vial, draws));
