import { exact } from '@/src/lib/numbers/exact';
import { writeTyped } from '@/src/lib/numbers/write';
import { ask } from '@/src/lib/questions';
import { existing, refuseIf } from '@/src/lib/refusal';
import { dayOf } from '@/src/lib/time/days';
import { detailsOf, labelOf, settleLabel } from '@/src/lib/vials/label';
import { drawsFrom, withBalance } from '@/src/lib/vials/ledger';
import { lastOpened } from '@/src/lib/vials/next-vial';
import { firstConcentration, opened } from '@/src/lib/vials/opening';
import { DELETE_QUESTION, strengthQuestion, unitsChangeQuestion } from '@/src/lib/vials/questions';
import { wasOpened } from '@/src/lib/vials/stock';
import { newId } from '../ids';
import { TABLES } from '../schema';
import { replaceVial, vialsMeant, vialWithId, withoutVial } from './vial-rows';

function sealedVials(fields, count, now) {
  return Array.from({ length: count }, (_, index) => ({
    ...TABLES.vials.columns,
    ...fields,
    id: newId(),
    state: 'on_hand',
    // A millisecond apart, so that they keep one order and are numbered in it.
    createdAt: now - (count - 1 - index),
    balance: fields.total,
  }));
}

const added = (state, vials) => ({
  vials: state.vials.add(...vials),
  result: { vialId: vials[0].id, count: vials.length },
});

/** Adds `count` sealed vials. With an `opening`, the first of them is already in use. */
export function addVials(state, input, now) {
  const { peptideId, count = 1, answers } = input;
  existing(state.peptides.get(peptideId), 'peptide');
  refuseIf(exact(input.total).lte(0), 'The vial amount must be more than 0.');
  const last = lastOpened(state, peptideId);
  const { label, opening } = settleLabel(answers, input, last);
  const { deadSpaceMl, syringeId, iuPerMg = input.iuPerMg, price = input.price } = opening ?? {};
  const details = detailsOf({ deadSpaceMl, syringeId, ...input, iuPerMg, price }, label);
  const vials = sealedVials({ ...label, ...details }, count, now);
  if (opening) vials[0] = opened(vials[0], opening, now);
  if (opening) ask(answers, unitsChangeQuestion(state, vials[0]));
  return added(state, vials);
}

/** Adds sealed vials like one that the user has had. The lot and expiry are never the old one's. */
export function restockVial(state, { vialId, count, lot, printedExpiry, ...input }, now) {
  const vial = vialWithId(state, vialId);
  const label = labelOf({ ...vial, concentration: firstConcentration(vial) });
  const details = detailsOf({ ...vial, note: '', ...input, lot, printedExpiry }, label);
  return added(state, sealedVials({ ...label, ...details }, count, now));
}

/**
 * Opens a vial or changes its opening, once any figure that looks wrong has been asked about. The
 * `label` of a sealed vial can be mended as it is opened.
 */
function reopened(state, vial, { label: givenLabel, opening, answers }, now) {
  const asGiven = opened({ ...vial, ...givenLabel }, opening, now);
  const { concentration, diluentMl, statedUnit, statedPerMl } = asGiven;
  const { label, opening: meant } = settleLabel(
    answers,
    { ...asGiven, opening: { concentration, diluentMl, statedUnit, statedPerMl } },
    vial,
    lastOpened(state, vial.peptideId),
  );
  const isSealed = vial.state === 'on_hand';
  const isResized = label.unit !== vial.unit || label.total !== vial.total;
  refuseIf(
    isResized && !isSealed,
    `This vial is labelled ${writeTyped(vial.total, vial.unit)}. To change that, edit the vial.`,
  );
  const resized = isResized && {
    ...detailsOf({ ...vial, lowStockThreshold: null }, label),
    balance: label.total,
  };
  const next = opened({ ...vial, ...resized, ...label }, { ...opening, ...meant }, now);
  ask(answers, isSealed ? unitsChangeQuestion(state, next) : strengthQuestion(vial, next));
  return next;
}

/** Saves a calculator's figures to a vial of the same label, which starts a sealed one. */
export function saveOpening(state, { vialId, unit, total, ...input }, now) {
  const vial = vialWithId(state, vialId);
  const label = writeTyped(vial.total, vial.unit);
  refuseIf(vial.state === 'discarded', 'This vial was discarded.');
  refuseIf(unit !== vial.unit, `This mix is in ${unit}, and the vial is labelled ${label}.`);
  refuseIf(
    total != null && !exact(total).equals(exact(vial.total)),
    `This mix is for ${writeTyped(total ?? 0, unit)}, and the vial is labelled ${label}.`,
  );
  const { form = vial.form } = input;
  return replaceVial(state, vial, reopened(state, vial, { ...input, label: { form } }, now));
}

const discarded = (now) => ({ state: 'discarded', discardedOn: dayOf(now) });

/** Starts a sealed vial, and discards in the same step the one with `discardId` that it replaces. */
export function startVial(state, { vialId, discardId, ...input }, now) {
  const vial = vialWithId(state, vialId);
  refuseIf(vial.state !== 'on_hand', 'This vial is no longer sealed.');
  const started = replaceVial(state, vial, reopened(state, vial, input, now));
  const old = discardId ? vialWithId(state, discardId) : [];
  return { ...started, vials: started.vials.update(old, discarded(now)) };
}

export function discardVial(state, { vialId, answers }, now) {
  const vials = vialsMeant(state, vialWithId(state, vialId), answers, 'Discard');
  return {
    vials: state.vials.update(vials, discarded(now)),
    result: { vialId, count: vials.length },
  };
}

/** Puts a discarded vial back in stock. */
export function keepVial(state, { vialId }) {
  const vial = vialWithId(state, vialId);
  const kept = { ...vial, state: wasOpened(vial) ? 'in_use' : 'on_hand', discardedOn: null };
  return replaceVial(state, vial, withBalance(kept, exact(vial.balance)));
}

/** Removes a vial. Its doses stay in the log, with no vial. */
export function deleteVial(state, { vialId, answers }) {
  const vial = vialWithId(state, vialId);
  const vials = vialsMeant(state, vial, answers, 'Delete', { destructive: true });
  if (drawsFrom(state, vialId).length) ask(answers, DELETE_QUESTION);
  return {
    vials: state.vials.remove(...vials),
    doseLogs: withoutVial(state.doseLogs, vialId),
    result: { count: vials.length },
  };
}
