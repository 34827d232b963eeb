import { capacityOf, concentrationAfterTopUp, settleTopUp } from '@/src/lib/draw/top-up';
import { exact, toExactText } from '@/src/lib/numbers/exact';
import { writeTyped } from '@/src/lib/numbers/write';
import { ask, goAhead } from '@/src/lib/questions';
import { existing, refuseIf } from '@/src/lib/refusal';
import { writeLeft } from '@/src/lib/vials/describe';
import { nextEvent } from '@/src/lib/vials/events';
import { amountLeft, drawsFrom, withBalance } from '@/src/lib/vials/ledger';
import { mixOf } from '@/src/lib/vials/mix';
import { removeTopUpQuestion, topUpQuestion } from '@/src/lib/vials/questions';
import { recountVial } from '@/src/lib/vials/recount';
import { canCorrect } from '@/src/lib/vials/stock';
import { withoutTopUp } from '@/src/lib/vials/top-ups';
import { replaceVial, vialWithId } from './vial-rows';

/** The vial with one more event, saved now, at the end of one of its lists. */
function withEvent(state, vial, list, fields, now) {
  const event = { ...nextEvent(vial, drawsFrom(state, vial.id), now), ...fields };
  return { ...vial, [list]: [...vial[list], event] };
}

export function topUpVial(state, { vialId, addedMl: given, answers }, now) {
  const vial = vialWithId(state, vialId);
  refuseIf(vial.state !== 'in_use' || !vial.concentration, 'Only a mixed vial can be topped up.');
  const addedMl = exact(toExactText(given));
  refuseIf(addedMl.lte(0), 'The diluent to add must be more than 0.');
  const mix = mixOf(vial, state.peptides.get(vial.peptideId));
  const { capacityMl } = settleTopUp(answers, { mix, addedMl, capacityMl: capacityOf(vial) });
  const topUp = { addedMl: toExactText(addedMl), from: vial.concentration };
  const next = {
    ...withEvent(state, vial, 'topUps', topUp, now),
    concentration: toExactText(concentrationAfterTopUp(mix, addedMl)),
    capacityMl: toExactText(capacityMl) ?? vial.capacityMl,
  };
  ask(answers, topUpQuestion(vial, next));
  return { ...replaceVial(state, vial, next), result: { vialId, order: next.topUps.at(-1).order } };
}

const eventIn = (events, order, noun) =>
  existing(
    events.find((event) => event.order === order),
    noun,
  );

/** Takes back a top-up, named by its `order`. Doses logged since keep their volume. */
export function removeTopUp(state, { vialId, order, answers }) {
  const vial = vialWithId(state, vialId);
  const topUp = eventIn(vial.topUps, order, 'top-up');
  const draws = drawsFrom(state, vialId);
  ask(answers, removeTopUpQuestion(vial, draws, topUp));
  return replaceVial(state, vial, withoutTopUp(vial, draws, topUp));
}

const NOT_IN_USE = 'A sealed or discarded vial has no amount to correct.';

/** Sets what is really left. Doses and losses from before then no longer move it. */
export function correctVial(state, { vialId, left }, now) {
  const vial = vialWithId(state, vialId);
  refuseIf(!canCorrect(vial), NOT_IN_USE);
  refuseIf(
    exact(left).lt(0) || exact(left).gt(exact(vial.total)),
    `What is left must be from 0 to ${writeTyped(vial.total, vial.unit)}.`,
    { field: 'left' },
  );
  const corrected = withEvent(state, vial, 'corrections', { left: toExactText(left) }, now);
  return replaceVial(state, vial, withBalance(corrected, exact(left)));
}

/** Takes off an `amount` that was spilt or wasted. It comes off as a dose does, and is no dose. */
export function loseLiquid(state, { vialId, lost: amount }, now) {
  const vial = vialWithId(state, vialId);
  refuseIf(!canCorrect(vial), NOT_IN_USE);
  refuseIf(exact(amount).lte(0), 'What was lost must be more than 0.', { field: 'lost' });
  refuseIf(
    exact(amount).gt(amountLeft(vial)),
    `That is more than the ${writeLeft(vial)} in the vial.`,
    { field: 'lost' },
  );
  const next = withEvent(state, vial, 'losses', { amount: toExactText(amount) }, now);
  return replaceVial(state, vial, withBalance(next, exact(vial.balance).sub(exact(amount))));
}

/** Takes back a loss, named by its `order`, that was entered by mistake. */
export function removeLoss(state, { vialId, order, answers }) {
  const vial = vialWithId(state, vialId);
  const loss = eventIn(vial.losses, order, 'loss');
  ask(answers, {
    code: 'remove-loss',
    title: 'Remove this loss?',
    message: 'Do this only if that liquid was not lost.',
    choices: goAhead('Remove loss', { destructive: true }),
  });
  const { vials } = replaceVial(state, vial, { losses: vial.losses.filter((l) => l !== loss) });
  return replaceVial(state, vial, recountVial({ ...state, vials }, vialId, [state]));
}
