import { exact, toExactText } from '../numbers/exact';
import { splitByVial } from './injections';

export const lastDose = (state, peptideId) => state.doseLogs.latest('peptideId', peptideId);

const RECENT_DOSES = 10;

/**
 * The last dose whose volume is known, which is the draw that the user is used to. A dose from two
 * vials stands as if all of it had come from the second.
 */
export function lastDraw(state, peptideId) {
  const log = state.doseLogs
    .where('peptideId', peptideId, RECENT_DOSES)
    .find((each) => splitByVial(each).at(-1).volumeMl);
  if (!log?.secondAmount) return log;
  const second = splitByVial(log)[1];
  const volumeMl = toExactText(exact(second.volumeMl).mul(exact(log.amount)).div(second.amount));
  return { ...second, amount: log.amount, volumeMl };
}
