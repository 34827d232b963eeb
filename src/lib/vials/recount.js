import { exact, sum, ZERO } from '../numbers/exact';
import { countsAgainst, withBalance } from './ledger';
import { reworkTopUps } from './top-ups';

const ledgerOf = (state, vialId) => ({
  vial: state.vials.get(vialId),
  logs: state.doseLogs.where('vialId', vialId),
});

function balanceByHistory({ vial, logs }) {
  const counted = logs.filter((log) => log.deducted && countsAgainst(vial, log));
  const start = exact(vial.corrections.at(-1)?.left ?? vial.total);
  return start.sub(sum(counted.map((log) => log.deducted)));
}

/**
 * A vial with its balance and concentration worked out again from its history in `state`.
 * `soundStates` are others, newest first, in which the vial agreed with its history.
 */
export function recountVial(state, vialId, soundStates) {
  const ledger = ledgerOf(state, vialId);
  const sound = soundStates.map((each) => ledgerOf(each, vialId)).filter(({ vial }) => vial);
  const alike = (list) => sound.find(({ vial }) => vial[list].length === ledger.vial[list].length);
  // A restored vial can hold less than its label and its doses explain.
  const reference = alike('corrections');
  const unexplained = reference
    ? exact(reference.vial.balance).sub(balanceByHistory(reference))
    : ZERO;
  const vial = withBalance(ledger.vial, balanceByHistory(ledger).add(unexplained));
  const diluted = alike('topUps');
  return diluted ? reworkTopUps(diluted, { ...ledger, vial }) : vial;
}
