import { clamp, exact, toSaved, ZERO } from '../numbers/exact';
import { startOfMinute } from '../time/days';

/*
 * A vial's `balance` is its last correction (or its label) less the doses since. It may fall below
 * zero, so that deleting a dose which overdrew the vial gives back only what was really there.
 */
export const amountLeft = (vial) => clamp(exact(vial.balance), ZERO, exact(vial.total));

const isAfter = (correction, log) =>
  log.takenAt >= startOfMinute(correction.at) && !correction.covers.includes(log.id);

/** False for a dose taken before the last correction, which already counted it. */
export const countsAgainst = ({ corrections }, log) =>
  !corrections.length || isAfter(corrections.at(-1), log);

function stateAt(vial, balance) {
  if (vial.state === 'discarded') return vial.state;
  if (balance.lte(0)) return 'empty';
  return vial.state === 'empty' ? 'in_use' : vial.state;
}

export const withBalance = (vial, balance) => ({
  ...vial,
  balance: toSaved(balance),
  state: stateAt(vial, balance),
});

const charge = (vial, log) =>
  log.vialId === vial.id && log.deducted && countsAgainst(vial, log) ? exact(log.deducted) : ZERO;

export const withDose = (vial, log) =>
  withBalance(vial, exact(vial.balance).sub(charge(vial, log)));

export const withoutDose = (vial, log) =>
  withBalance(vial, exact(vial.balance).add(charge(vial, log)));

/** Times are typed to the minute, so a correction names the doses it covers within its own. */
export function withCorrection(vial, left, logs, now) {
  const at = Math.max(now, vial.corrections.at(-1)?.at ?? now);
  const covers = logs.filter((log) => log.takenAt >= startOfMinute(at)).map((log) => log.id);
  const corrections = [...vial.corrections, { at, left: toSaved(left), covers }];
  return withBalance({ ...vial, corrections }, exact(left));
}

/** A vial's doses, corrections and top-ups, newest first. `logs` are its own, newest first. */
export function vialHistory({ corrections, topUps }, logs) {
  const eraOf = (event) => corrections.findLastIndex((correction) => isAfter(correction, event));
  return [
    ...logs.map((log) => ({ kind: 'dose', at: log.takenAt, era: eraOf(log), log })),
    ...topUps.map((topUp) => ({ kind: 'top-up', era: eraOf({ takenAt: topUp.at }), ...topUp })),
    ...corrections.map((entry, index) => ({ kind: 'correction', era: index - 0.5, ...entry })),
  ].sort((a, b) => b.era - a.era || b.at - a.at);
}
