import { exact, sum } from '../numbers/exact';

/** The doses that went in with this one, itself included, in the order they were drawn. */
export const injectionOf = ({ doseLogs }, log) =>
  log.injectionId
    ? doseLogs
        .between(log.takenAt, log.takenAt)
        .filter(({ injectionId }) => injectionId === log.injectionId)
    : [log];

/** The volume of a dose from one vial or two, or null where it is not known. */
export function totalVolumeOf({ volumeMl, secondAmount, secondVolumeMl }) {
  const volumesMl = secondAmount ? [volumeMl, secondVolumeMl] : [volumeMl];
  return volumesMl.every(Boolean) ? sum(volumesMl) : null;
}

/** Each part of a dose that came from one vial, as a dose of its own. */
export function splitByVial(log) {
  if (!log.secondAmount) return [log];
  const whole = { ...log, secondAmount: null };
  return [
    { ...whole, amount: exact(log.amount).sub(exact(log.secondAmount)) },
    {
      ...whole,
      amount: exact(log.secondAmount),
      vialId: log.secondVialId,
      deducted: log.secondDeducted,
      volumeMl: log.secondVolumeMl,
    },
  ];
}
