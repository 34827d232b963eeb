import { ZERO } from '../numbers/exact';
import { balanceByHistory, drawsFrom, unexplained, withBalance } from './ledger';
import { reworkTopUps } from './top-ups';

const ledgerOf = (state, vialId) => ({
  vial: state.vials.get(vialId),
  draws: drawsFrom(state, vialId),
});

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
  const shortfall = reference ? unexplained(reference.vial, reference.draws) : ZERO;
  const balance = balanceByHistory(ledger.vial, ledger.draws).add(shortfall);
  const vial = withBalance(ledger.vial, balance);
  const diluted = alike('topUps');
  return diluted ? reworkTopUps(diluted, { ...ledger, vial }) : vial;
}
