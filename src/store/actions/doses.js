import { syringeById } from '../../lib/calculators/syringes';
import { stockUnit } from '../../lib/doses/amounts';
import { reviewDose } from '../../lib/doses/review';
import { exact, toSaved } from '../../lib/numbers/exact';
import { existing, refuseIf } from '../../lib/refusal';
import { siteById } from '../../lib/sites/rotation';
import { withDose, withoutDose } from '../../lib/vials/ledger';
import { newId } from '../ids';

function adjustVial(vials, log, adjust) {
  const vial = vials.get(log?.vialId);
  return vial ? vials.update(vial, adjust(vial, log)) : vials;
}

/** Replaces one log with another, either of which may be null. Their vials follow. */
const swapLog = (state, before, after) => ({
  doseLogs: state.doseLogs.change({ remove: before ? [before] : [], add: after ? [after] : [] }),
  vials: adjustVial(adjustVial(state.vials, before, withoutDose), after, withDose),
});

function check(state, draft, now) {
  existing(state.peptides.get(draft.peptideId), 'peptide');
  if (draft.isEdit) existing(state.doseLogs.get(draft.id), 'dose');
  refuseIf(exact(draft.amount).lte(0), 'The dose must be more than 0.');
  refuseIf(draft.takenAt > now, 'That time is in the future.');
  refuseIf(!siteById(draft.siteId), 'Choose an injection site.');
  if (!draft.vialId) return;
  const vial = existing(state.vials.get(draft.vialId), 'vial');
  refuseIf(vial.peptideId !== draft.peptideId, 'That vial holds another peptide.');
}

function logOf({ draft, vial, mix, plan, syringe }) {
  const crossesUnits = stockUnit(draft.unit) !== mix.unit;
  const usualSyringe = !plan?.volumeMl || syringe === syringeById(null);
  return {
    ...draft,
    amount: toSaved(draft.amount),
    deducted: toSaved(vial && plan?.cost),
    volumeMl: toSaved(plan?.volumeMl),
    syringeId: usualSyringe ? null : syringe.id,
    iuPerMg: crossesUnits || draft.unit === 'IU' ? toSaved(mix.iuPerMg) : null,
  };
}

/**
 * Logs a dose, or with `isEdit` replaces one. While a question's code is missing from `confirmed`,
 * nothing is saved and the result is that `question`.
 */
export function saveDose(state, { confirmed = [], ...input }, now) {
  const draft = { vialId: null, part: null, ...input };
  draft.id ??= newId();
  draft.takenAt ??= now;
  check(state, draft, now);

  const review = reviewDose(state, draft, now);
  const question = review.questions.find(({ code }) => !confirmed.includes(code));
  if (question) return { result: { question } };

  const log = logOf(review);
  const changes = swapLog(state, review.edited, log);
  const vial = changes.vials.get(log.vialId);
  // An IU-per-mg value typed with a dose is the vial's from then on.
  if (vial && log.iuPerMg && !vial.iuPerMg) {
    changes.vials = changes.vials.update(vial, { iuPerMg: log.iuPerMg });
  }
  return { ...changes, result: { log, vial, undo: { remove: log.id, restore: review.edited } } };
}

export function deleteDose(state, { id }) {
  const log = existing(state.doseLogs.get(id), 'dose');
  return { ...swapLog(state, log, null), result: { undo: { restore: log } } };
}

/** Takes back a save or a delete, given the `undo` from its result. */
export function undoDose(state, { remove, restore }) {
  const current = state.doseLogs.get(remove ?? restore.id);
  const vialGone = restore && !state.vials.get(restore.vialId);
  return swapLog(state, current, vialGone ? { ...restore, vialId: null, deducted: null } : restore);
}
