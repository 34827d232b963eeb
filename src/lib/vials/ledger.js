import { clamp, exact, sum, toExactText, ZERO } from '../numbers/exact';
import { MINUTE, startOfMinute } from '../time/days';

/*
 * A vial's `balance` is its last correction (or its label) less the doses since. It may fall below
 * zero, so that deleting a dose which overdrew the vial gives back only what was really there.
 */
export const amountLeft = (vial) => clamp(exact(vial.balance), ZERO, exact(vial.total));

/** Whether a dose came before an instant. A typed time has no seconds, so its own minute is after. */
export const precedes = (takenAt, instant) =>
  takenAt === startOfMinute(takenAt) ? takenAt + MINUTE <= instant : takenAt < instant;

// A dose that a correction covers stays covered only until it is moved to a later minute.
const isAfter = ({ at, covers }, { id, takenAt }) =>
  !precedes(takenAt, at) && !(covers.includes(id) && startOfMinute(takenAt) <= at);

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
  balance: toExactText(balance),
  state: stateAt(vial, balance),
});

const charge = (vial, log) =>
  log.vialId === vial.id && log.deducted && countsAgainst(vial, log) ? exact(log.deducted) : ZERO;

export const withDose = (vial, log) =>
  withBalance(vial, exact(vial.balance).sub(charge(vial, log)));

export const withoutDose = (vial, log) =>
  withBalance(vial, exact(vial.balance).add(charge(vial, log)));

/** What a vial held at an instant, by its `logs`. */
export function amountLeftAt(vial, logs, instant) {
  const taken = (some) => sum(some.map((log) => log.deducted ?? ZERO));
  const earlier = logs.filter((log) => precedes(log.takenAt, instant));
  const correction = vial.corrections.findLast(({ at }) => at <= instant);
  if (correction) {
    return exact(correction.left).sub(taken(earlier.filter((log) => isAfter(correction, log))));
  }
  // A restored vial can hold less than its label and its logs explain.
  const atFirst = vial.corrections.length ? vial.total : exact(vial.balance).add(taken(logs));
  return exact(atFirst).sub(taken(earlier));
}

/** Times are typed to the minute, so a correction names the doses it covers within its own. */
export function withCorrection(vial, left, logs, now) {
  const at = Math.max(now, vial.corrections.at(-1)?.at ?? now);
  const covers = logs.filter((log) => log.takenAt >= startOfMinute(at)).map((log) => log.id);
  const corrections = [...vial.corrections, { at, left: toExactText(left), covers }];
  return withBalance({ ...vial, corrections }, exact(left));
}

/** A vial's doses, corrections and top-ups, newest first. `logs` are its own, newest first. */
export function vialHistory({ corrections, topUps }, logs) {
  const eraOf = (log) => corrections.findLastIndex((correction) => isAfter(correction, log));
  const eraAt = (instant) => corrections.findLastIndex(({ at }) => at <= instant);
  return [
    ...logs.map((log) => ({ kind: 'dose', at: log.takenAt, era: eraOf(log), log })),
    ...topUps.map((topUp) => ({ kind: 'top-up', at: topUp.at, era: eraAt(topUp.at), topUp })),
    ...corrections.map((entry, index) => ({ kind: 'correction', era: index - 0.5, ...entry })),
  ].sort((a, b) => b.era - a.era || b.at - a.at);
}
