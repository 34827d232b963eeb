import { lowStockAlert } from '../../lib/alerts/plan';
import { syringeById } from '../../lib/calculators/syringes';
import { stockUnit } from '../../lib/doses/amounts';
import { reviewDose } from '../../lib/doses/review';
import { exact, toSaved } from '../../lib/numbers/exact';
import { existing, refuseIf } from '../../lib/refusal';
import { isFreeFor, reminderFor } from '../../lib/schedule/agenda';
import { siteById } from '../../lib/sites/rotation';
import { withDose, withoutDose } from '../../lib/vials/ledger';
import { isLow } from '../../lib/vials/stock';
import { newId } from '../ids';
import { upkeep } from './upkeep';

function adjustVial(vials, log, adjust) {
  const vial = vials.get(log?.vialId);
  return vial ? vials.update(vial, adjust(vial, log)) : vials;
}

const linkedTo = (state, log) => state.reminders.latest('doseLogId', log?.id);

/** Sets a reminder's status and dose, unless it is gone or another dose has completed it. */
function setReminder({ reminders }, { id, status, doseLogId }) {
  const reminder = reminders.get(id);
  return reminder && !reminder.doseLogId
    ? reminders.update(reminder, { status, doseLogId })
    : reminders;
}

/** Replaces one log with another, either of which may be null. Vials follow; a reminder reopens. */
const swapLog = (state, before, after) => ({
  ...state,
  doseLogs: state.doseLogs.change({ remove: before ? [before] : [], add: after ? [after] : [] }),
  vials: adjustVial(adjustVial(state.vials, before, withoutDose), after, withDose),
  reminders: state.reminders.update(linkedTo(state, before) ?? [], {
    status: 'pending',
    doseLogId: null,
  }),
});

function check(state, draft, now) {
  existing(state.peptides.get(draft.peptideId), 'peptide');
  if (draft.isEdit) existing(state.doseLogs.get(draft.id), 'dose');
  refuseIf(exact(draft.amount).lte(0), 'The dose must be more than 0.');
  refuseIf(draft.takenAt > now, 'That time is in the future.');
  refuseIf(!siteById(draft.siteId), 'Choose an injection site.');
  const answered = state.reminders.get(draft.reminderId);
  refuseIf(
    answered && !isFreeFor(answered, draft.id),
    'A dose is already logged for this reminder.',
  );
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

  const reminder = reminderFor(state, draft);
  const log = { ...logOf(review), protocolId: reminder?.protocolId ?? draft.protocolId };
  const next = swapLog(state, review.edited, log);
  const undo = {
    remove: log.id,
    restore: review.edited,
    reminders: [reminder, linkedTo(state, review.edited)],
  };
  if (reminder)
    next.reminders = setReminder(next, { id: reminder.id, status: 'completed', doseLogId: log.id });

  const vial = next.vials.get(log.vialId);
  const turnedLow = Boolean(log.deducted) && isLow(vial) && !vial.alerted.includes('low');
  if (vial) {
    next.vials = next.vials.update(vial, {
      // An IU-per-mg value typed with a dose is the vial's from then on.
      iuPerMg: vial.iuPerMg ?? log.iuPerMg,
      alerted: turnedLow ? [...vial.alerted, 'low'] : vial.alerted,
    });
  }
  const alert = turnedLow ? lowStockAlert(next, vial) : null;
  return { ...upkeep(next, null, now), result: { log, vial, alert, undo } };
}

export function deleteDose(state, { id }, now) {
  const log = existing(state.doseLogs.get(id), 'dose');
  const undo = { restore: log, reminders: [linkedTo(state, log)] };
  return { ...upkeep(swapLog(state, log, null), null, now), result: { undo } };
}

/** The log without its ties to a vial or protocol that has since been deleted. */
const stillTied = (state, log) => ({
  ...log,
  ...(!state.vials.get(log.vialId) && { vialId: null, deducted: null }),
  protocolId: state.protocols.get(log.protocolId)?.id ?? null,
});

/** Takes back a save or a delete, given the `undo` from its result. */
export function undoDose(state, { remove, restore, reminders }, now) {
  if (restore) existing(state.peptides.get(restore.peptideId), 'peptide');
  const current = state.doseLogs.get(remove ?? restore.id);
  const next = swapLog(state, current, restore && stillTied(state, restore));
  for (const earlier of reminders.filter(Boolean)) next.reminders = setReminder(next, earlier);
  return upkeep(next, null, now);
}
