import { crossesIu, withdrawal } from '@/src/lib/draw/amounts';
import { exact, toExactText } from '@/src/lib/numbers/exact';
import { ask } from '@/src/lib/questions';
import { existing, refuseIf } from '@/src/lib/refusal';
import { detailsOf, settleLabel } from '@/src/lib/vials/label';
import { drawsFrom, withBalance } from '@/src/lib/vials/ledger';
import { mixForDose } from '@/src/lib/vials/mix';
import { firstConcentration, labelUseBy, opened } from '@/src/lib/vials/opening';
import { deductionQuestion, editQuestions } from '@/src/lib/vials/questions';
import { wasOpened } from '@/src/lib/vials/stock';
import { replayTopUps, reworkTopUps } from '@/src/lib/vials/top-ups';
import { changeDoses } from './vial-draws';
import { vialsMeant, vialWithId, withoutVial } from './vial-rows';

/** In another unit the vial is as full as it was, and its corrections and losses move with it. */
function rescaled(vial, { total }) {
  const scale = (amount) => toExactText(exact(amount).mul(exact(total)).div(exact(vial.total)));
  return {
    ...vial,
    balance: scale(vial.balance),
    corrections: vial.corrections.map((each) => ({ ...each, left: scale(each.left) })),
    losses: vial.losses.map((each) => ({ ...each, amount: scale(each.amount) })),
  };
}

/** In the same unit, the doses already taken still count against the new amount. */
function regrown(vial, { total }) {
  const correction = vial.corrections.at(-1);
  refuseIf(
    correction && exact(correction.left).gt(exact(total)),
    'The vial amount cannot be less than the amount you corrected it to.',
  );
  const growth = correction ? 0 : exact(total).sub(exact(vial.total));
  return { ...vial, balance: toExactText(exact(vial.balance).add(growth)) };
}

/** An edit gives the concentration from before any top-up, so the top-ups go on again. */
function toppedUpAgain(before, edited, draws) {
  if (!before.topUps.length || !edited.concentration) return edited;
  if (edited.concentration !== firstConcentration(before)) {
    return replayTopUps(edited, draws, edited.concentration);
  }
  const vial = { ...edited, concentration: before.concentration };
  return reworkTopUps({ vial: before, draws }, { vial, draws });
}

function relabelled(vial, input, draws, now) {
  const { label, opening } = settleLabel(input.answers, input, vial);
  refuseIf(
    (label.unit !== vial.unit || label.peptideId !== vial.peptideId) &&
      draws.some(({ deducted }) => deducted),
    'Doses were deducted from this vial, so its peptide, and whether it is in mg or IU, cannot change. Move or delete those doses first.',
  );
  const resized = (label.unit === vial.unit ? regrown : rescaled)(vial, label);
  const { syringeId, deadSpaceMl, source, lot, price, note, diluentMl, statedUnit } = vial;
  const details = detailsOf({ syringeId, deadSpaceMl, source, lot, price, note, ...input }, label);
  const changed = { ...resized, ...label, ...details };
  const sealed = withBalance(changed, exact(changed.balance));
  if (!wasOpened(vial)) return sealed;
  const asBefore = label.form === 'powder' && {
    diluentMl,
    statedUnit,
    concentration: firstConcentration(vial),
  };
  const next = opened({ ...sealed, useBy: labelUseBy(vial) }, { ...asBefore, ...opening }, now);
  return toppedUpAgain(vial, next, draws);
}

/** A dose as it comes off a vial now. The other draws in its syringe have borne the dead space. */
function asDeducted(state, vial, log, now) {
  const mix = mixForDose(state, vial, log, now);
  const taken = withdrawal(log, log.injectionId ? { ...mix, deadSpaceMl: null } : mix);
  return (
    taken && {
      ...log,
      deducted: toExactText(taken.cost),
      volumeMl: log.volumeMl ?? toExactText(taken.volumeMl),
      iuPerMg: crossesIu(log.unit, vial.unit) ? vial.iuPerMg : log.iuPerMg,
    }
  );
}

/** A new unit or IU per mg can let doses come off a vial that could not before. The user decides. */
function withDosesDeducted(state, { vial, edited, answers }, now) {
  const remove = state.doseLogs
    .where('vialId', vial.id)
    .filter((log) => !log.deducted && !log.secondVialId)
    .filter((log) => !asDeducted(state, vial, log, now) && asDeducted(state, edited, log, now));
  const add = remove.map((log) => asDeducted(state, edited, log, now));
  const changes = changeDoses(state, { remove, add }, now);
  const answer = ask(answers, deductionQuestion(edited, changes.vials.get(vial.id), add));
  return answer === 'leave' ? { ...state, alerts: [] } : changes;
}

/** Mends what the label says, on one vial or on all the sealed ones like it. */
export function editVial(state, input, now) {
  const { vialId, answers } = input;
  const vial = vialWithId(state, vialId);
  existing(state.peptides.get(input.peptideId), 'peptide');
  const draws = drawsFrom(state, vialId);
  const edited = relabelled(vial, input, draws, now);
  for (const question of editQuestions(vial, edited, draws)) ask(answers, question);

  const remove = vialsMeant(state, vial, answers, 'Change');
  const add = remove.map((each) => (each === vial ? edited : relabelled(each, input, [], now)));
  const vials = state.vials.change({ remove, add });
  const result = { vialId, count: add.length, alerts: [] };
  if (edited.peptideId !== vial.peptideId) {
    return { vials, doseLogs: withoutVial(state.doseLogs, vialId), result };
  }
  const after = withDosesDeducted({ ...state, vials }, { vial, edited, answers }, now);
  return {
    vials: after.vials,
    doseLogs: after.doseLogs,
    result: { ...result, alerts: after.alerts },
  };
}
