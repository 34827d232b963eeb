import { concentrationAfterTopUp } from '@/src/lib/draw/top-up';
import { exact, exactOrNull, toExactText } from '@/src/lib/numbers/exact';
import { writeTyped } from '@/src/lib/numbers/write';
import { ask } from '@/src/lib/questions';
import { existing, refuseIf } from '@/src/lib/refusal';
import { dayOf } from '@/src/lib/time/days';
import { amountLeft, withBalance, withCorrection } from '@/src/lib/vials/ledger';
import { defaultThreshold, earlierDay } from '@/src/lib/vials/stock';
import { editQuestions, removeTopUpQuestion, strengthQuestion } from '@/src/lib/vials/questions';
import { reworkTopUps, replayTopUps, withoutTopUp } from '@/src/lib/vials/top-ups';
import { labelUseBy } from '@/src/lib/vials/use-by';
import { newId } from '../ids';

const MIX_AMOUNTS = ['diluentMl', 'concentration', 'deadSpaceMl', 'iuPerMg', 'price'];

const vialWithId = (state, vialId) => existing(state.vials.get(vialId), 'vial');

const withVial = (state, vial, fields) => ({
  vials: state.vials.update(vial, fields),
  result: { vialId: vial.id },
});

/** The vial in use with this mix. Whatever the mix leaves undefined stays as it was. */
function mixed(vial, mix, now) {
  const given = MIX_AMOUNTS.filter((name) => mix[name] !== undefined);
  const { syringeId = vial.syringeId, useBy = labelUseBy(vial) } = mix;
  return {
    ...vial,
    ...Object.fromEntries(given.map((name) => [name, toExactText(mix[name])])),
    syringeId,
    state: vial.state === 'on_hand' ? 'in_use' : vial.state,
    reconstitutedAt: mix.reconstitutedAt ?? vial.reconstitutedAt ?? dayOf(now),
    useBy,
    useWithinDays: (mix.useBy === undefined ? vial : mix).useWithinDays,
    expiresAt: earlierDay(useBy, vial.printedExpiry),
  };
}

/** Adds `count` sealed vials. With a `mix`, the first of them is already in use. */
export function addVials(state, input, now) {
  const { peptideId, unit, total, count = 1, printedExpiry = null, mix } = input;
  existing(state.peptides.get(peptideId), 'peptide');
  refuseIf(exact(total).lte(0), 'The vial amount must be more than 0.');
  const vials = Array.from({ length: count }, () => ({
    id: newId(),
    peptideId,
    state: 'on_hand',
    createdAt: now,
    unit,
    total: toExactText(total),
    balance: toExactText(total),
    lowStockThreshold: toExactText(input.lowStockThreshold ?? defaultThreshold(total)),
    iuPerMg: toExactText(input.iuPerMg),
    deadSpaceMl: toExactText(input.deadSpaceMl ?? mix?.deadSpaceMl),
    syringeId: input.syringeId ?? mix?.syringeId,
    printedExpiry,
    expiresAt: printedExpiry,
  }));
  if (mix) vials[0] = mixed(vials[0], mix, now);
  return { vials: state.vials.add(...vials), result: { vialId: vials[0].id } };
}

export const restockVial = (state, { vialId, count, printedExpiry }, now) =>
  addVials(state, { ...vialWithId(state, vialId), count, printedExpiry }, now);

/** Puts a mix on a vial, which starts a sealed one. What is left never changes. */
export function saveMix(state, { vialId, unit, total, mix, answers }, now) {
  const vial = vialWithId(state, vialId);
  const label = writeTyped(vial.total, vial.unit);
  refuseIf(vial.state === 'discarded', 'This vial was discarded.');
  refuseIf(unit !== vial.unit, `This mix is in ${unit}, and the vial is labelled ${label}.`);
  refuseIf(
    total != null && !exact(total).equals(exact(vial.total)),
    `This mix is for ${writeTyped(total ?? 0, unit)}, and the vial is labelled ${label}.`,
  );
  const next = mixed(vial, mix, now);
  ask(answers, strengthQuestion(vial, exactOrNull(next.concentration)));
  return withVial(state, vial, next);
}

export function startVial(state, { vialId, mix }, now) {
  const vial = vialWithId(state, vialId);
  refuseIf(vial.state !== 'on_hand', 'This vial is no longer sealed.');
  return withVial(state, vial, mixed(vial, mix, now));
}

export function topUpVial(state, { vialId, addedMl }, now) {
  const vial = vialWithId(state, vialId);
  refuseIf(vial.state !== 'in_use' || !vial.concentration, 'Only a mixed vial can be topped up.');
  const before = { left: amountLeft(vial), concentration: exact(vial.concentration) };
  const { vials } = withVial(state, vial, {
    concentration: toExactText(concentrationAfterTopUp(before, exact(addedMl))),
    topUps: [...vial.topUps, { at: now, addedMl: toExactText(addedMl), from: vial.concentration }],
  });
  return { vials, result: { vialId, at: now } };
}

/** Takes back the top-up saved `at` an instant. Doses logged since keep their volume. */
export function removeTopUp(state, { vialId, at, answers }) {
  const vial = vialWithId(state, vialId);
  const topUp = existing(
    vial.topUps.findLast((each) => each.at === at),
    'top-up',
  );
  const logs = state.doseLogs.where('vialId', vialId);
  ask(answers, removeTopUpQuestion(vial, logs, topUp));
  return withVial(state, vial, withoutTopUp(vial, logs, topUp));
}

export function correctVial(state, { vialId, left }, now) {
  const vial = vialWithId(state, vialId);
  refuseIf(
    exact(left).lt(0) || exact(left).gt(exact(vial.total)),
    `What is left must be from 0 to ${writeTyped(vial.total, vial.unit)}.`,
  );
  return withVial(
    state,
    vial,
    withCorrection(vial, left, state.doseLogs.where('vialId', vialId), now),
  );
}

/** An edit gives the mix from before any top-up, so the top-ups go on again. */
function toppedUpAgain(before, edited, mix, logs) {
  if (!before.topUps.length || !edited.concentration) return edited;
  if (mix?.concentration && edited.concentration !== before.topUps[0].from) {
    return replayTopUps(edited, logs, edited.concentration);
  }
  const vial = { ...edited, concentration: before.concentration };
  return reworkTopUps({ vial: before, logs }, { vial, logs });
}

/** Mends what the label says. The doses already taken still count against the new amount. */
export function editVial(state, { vialId, peptideId, unit, total, printedExpiry, ...input }, now) {
  const vial = vialWithId(state, vialId);
  const logs = state.doseLogs.where('vialId', vialId);
  const hasHistory = vial.corrections.length || logs.length;
  refuseIf(
    hasHistory && (unit !== vial.unit || peptideId !== vial.peptideId),
    'This vial has a history, so its peptide, and whether it is in mg or IU, cannot change.',
  );
  refuseIf(
    vial.corrections.length && exact(vial.corrections.at(-1).left).gt(exact(total)),
    'The vial amount cannot be less than the amount you corrected it to.',
  );
  const growth = vial.corrections.length ? 0 : exact(total).sub(exact(vial.total));
  const relabelled = {
    ...withBalance(vial, exact(vial.balance).add(growth)),
    peptideId,
    unit,
    total: toExactText(total),
    lowStockThreshold: toExactText(input.lowStockThreshold ?? defaultThreshold(total)),
    iuPerMg: toExactText(input.iuPerMg),
    printedExpiry,
    expiresAt: printedExpiry,
  };
  const remixed = input.mix ? mixed(relabelled, input.mix, now) : relabelled;
  const edited = toppedUpAgain(vial, remixed, input.mix, logs);
  for (const question of editQuestions(vial, edited, logs)) ask(input.answers, question);
  return withVial(state, vial, edited);
}

export function discardVial(state, { vialId }) {
  const vial = vialWithId(state, vialId);
  return withVial(state, vial, { state: 'discarded' });
}

export function keepVial(state, { vialId }) {
  const vial = vialWithId(state, vialId);
  const wasOpened =
    vial.reconstitutedAt || vial.concentration || amountLeft(vial).lt(exact(vial.total));
  const kept = { ...vial, state: wasOpened ? 'in_use' : 'on_hand' };
  return withVial(state, vial, withBalance(kept, exact(vial.balance)));
}

export function deleteVial(state, { vialId }) {
  const logs = state.doseLogs.where('vialId', vialId);
  return {
    vials: state.vials.remove(vialWithId(state, vialId)),
    doseLogs: state.doseLogs.update(logs, { vialId: null, deducted: null }),
  };
}
