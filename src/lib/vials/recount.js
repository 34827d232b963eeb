import { exact, ZERO } from '../numbers/exact';
import { refuseIf } from '../refusal';
import { eventsOf } from './events';
import { balanceByHistory, drawsFrom, unexplained, withBalance } from './ledger';
import { reworkTopUps } from './top-ups';

const ledgerOf = (state, vialId) => ({
  vial: state.vials.get(vialId),
  draws: drawsFrom(state, vialId),
});

const isSealed = ({ state }) => state === 'on_hand';

const entriesOf = ({ vial, draws }) => [
  ...draws.map(({ id, deducted }) => `${id} ${deducted}`),
  ...eventsOf(vial).map(({ order }) => order),
];

/**
 * Whether what was entered since the `first` ledger still makes sense. Nothing comes off a sealed
 * vial, an amount in IU is not one in mg, and no two events can hold the same place.
 */
function fitsHistory(ledger, { latest, first }) {
  const entries = entriesOf(ledger);
  if (new Set(entries).size < entries.length) return false;
  const isOtherBasis =
    ledger.vial.unit !== latest.vial.unit || (isSealed(ledger.vial) && !isSealed(latest.vial));
  return !isOtherBasis || entries.every((entry) => entriesOf(first).includes(entry));
}

/** A restored vial can hold less than its label and its doses explain. This is in `vial`'s unit. */
function shortfallOf(reference, vial) {
  const amount = unexplained(reference.vial, reference.draws);
  return reference.vial.unit === vial.unit
    ? amount
    : amount.mul(exact(vial.total)).div(exact(reference.vial.total));
}

/**
 * A vial's balance and concentration worked out again, once something was taken back in `state`.
 * `soundStates` are others, newest first, in which the vial agreed with its history.
 */
export function recountVial(state, vialId, soundStates) {
  const ledger = ledgerOf(state, vialId);
  const sound = soundStates.map((each) => ledgerOf(each, vialId)).filter(({ vial }) => vial);
  refuseIf(
    sound.length > 0 && !fitsHistory(ledger, { latest: sound[0], first: sound.at(-1) }),
    'This cannot be undone, because the vial has been used since.',
  );
  const alike = (list) => sound.find(({ vial }) => vial[list].length === ledger.vial[list].length);
  const reference = alike('corrections');
  const shortfall = reference ? shortfallOf(reference, ledger.vial) : ZERO;
  const balance = balanceByHistory(ledger.vial, ledger.draws).add(shortfall);
  const vial = withBalance(ledger.vial, balance);
  const diluted = alike('topUps');
  return diluted ? reworkTopUps(diluted, { ...ledger, vial }) : vial;
}
