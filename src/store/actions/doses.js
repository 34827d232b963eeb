import { lowStockAlert } from '@/src/lib/alerts/vials';
import { syringeById } from '@/src/lib/draw/syringes';
import { FUTURE_TIME } from '@/src/lib/doses/form';
import { reviewDose } from '@/src/lib/doses/review';
import { exact, toExactText } from '@/src/lib/numbers/exact';
import { ask } from '@/src/lib/questions';
import { existing, refuseIf } from '@/src/lib/refusal';
import { completedBy, reminderFor } from '@/src/lib/schedule/matching';
import { siteById } from '@/src/lib/sites/rotation';
import { amountLeft, withBalance, withDose, withoutDose } from '@/src/lib/vials/ledger';
import { isLow } from '@/src/lib/vials/stock';
import { reworkTopUps } from '@/src/lib/vials/top-ups';
import { newId } from '../ids';
import { checkDoseAmount, checkDosePart, checkReminderFree } from './checks';
import { upToDate } from './upkeep';

/** A vial once the log `before` has become `after`, and `doseLogs` are the logs that result. */
function vialAfterSwap(state, vial, { before, after, doseLogs }) {
  const refunded = before ? withoutDose(vial, before) : vial;
  let next = after ? withDose(refunded, after) : refunded;
  // A restored vial can have more to give back than it holds.
  if (exact(next.balance).gt(0)) next = withBalance(next, amountLeft(next));
  if (!vial.topUps.length) return next;
  return reworkTopUps(
    { vial, logs: state.doseLogs.where('vialId', vial.id) },
    { vial: next, logs: doseLogs.where('vialId', vial.id) },
  );
}

/** Sets a reminder's status and dose, unless it is gone or another dose has completed it. */
function setReminder({ reminders }, { id, status, doseLogId }) {
  const reminder = reminders.get(id);
  return reminder && !reminder.doseLogId
    ? reminders.update(reminder, { status, doseLogId })
    : reminders;
}

/** Replaces one log with another, either of which may be null. Vials follow; a reminder reopens. */
function swapLog(state, before, after) {
  const doseLogs = state.doseLogs.change({
    remove: before ? [before] : [],
    add: after ? [after] : [],
  });
  const touched = [...new Set([before?.vialId, after?.vialId])]
    .map((id) => state.vials.get(id))
    .filter(Boolean);
  return {
    ...state,
    doseLogs,
    vials: state.vials.change({
      remove: touched,
      add: touched.map((vial) => vialAfterSwap(state, vial, { before, after, doseLogs })),
    }),
    reminders: state.reminders.update(completedBy(state, before) ?? [], {
      status: 'pending',
      doseLogId: null,
    }),
  };
}

/** The first of these logs' vials whose concentration differs in the `next` state, as it now is. */
const remixedVial = (state, next, logs) =>
  logs
    .map((log) => next.vials.get(log?.vialId))
    .find((vial) => vial && vial.concentration !== state.vials.get(vial.id).concentration);

/** An IU-per-mg value typed with a dose is the vial's from then on, and so is a fix of that value. */
function iuPerMgAfter({ vial, edited }, log) {
  const mendsIt = edited?.vialId === vial.id && edited.iuPerMg === vial.iuPerMg;
  return (mendsIt ? log.iuPerMg : null) ?? vial.iuPerMg ?? log.iuPerMg;
}

function check(state, draft, now) {
  checkDosePart(existing(state.peptides.get(draft.peptideId), 'peptide'), draft);
  if (draft.isEdit) existing(state.doseLogs.get(draft.id), 'dose');
  if (draft.protocolId) existing(state.protocols.get(draft.protocolId), 'protocol');
  checkDoseAmount(draft.amount);
  refuseIf(draft.takenAt > now, FUTURE_TIME);
  refuseIf(!siteById(draft.siteId), 'Choose an injection site.');
  const answered = state.reminders.get(draft.reminderId);
  if (answered) checkReminderFree(answered, draft.id);
  if (!draft.vialId) return;
  const vial = existing(state.vials.get(draft.vialId), 'vial');
  refuseIf(vial.peptideId !== draft.peptideId, 'That vial holds another peptide.');
}

function logOf({ draft, vial, mix, plan, syringe }) {
  const involvesIu = draft.unit === 'IU' || mix.unit === 'IU';
  const usualSyringe = !plan?.volumeMl || syringe === syringeById(null);
  return {
    ...draft,
    amount: toExactText(draft.amount),
    deducted: toExactText(vial && plan?.cost),
    volumeMl: toExactText(plan?.volumeMl),
    syringeId: usualSyringe ? null : syringe.id,
    iuPerMg: involvesIu ? toExactText(mix.iuPerMg) : null,
  };
}

/** Logs a dose, or with `isEdit` replaces one. */
export function saveDose(state, { answers, ...input }, now) {
  const draft = { vialId: null, part: null, ...input };
  draft.id ??= newId();
  draft.takenAt ??= now;
  check(state, draft, now);

  const review = reviewDose(state, draft, now);
  for (const question of review.questions) ask(answers, question);

  const reminder = reminderFor(state, draft);
  // A reminder outlives its protocol.
  const protocolId = state.protocols.get(reminder?.protocolId)?.id ?? draft.protocolId;
  const log = { ...logOf(review), protocolId };
  const next = swapLog(state, review.edited, log);
  if (reminder)
    next.reminders = setReminder(next, { id: reminder.id, status: 'completed', doseLogId: log.id });

  const vial = next.vials.get(log.vialId);
  const turnedLow = Boolean(log.deducted) && isLow(vial) && !vial.alerted.includes('low');
  if (vial) {
    const iuPerMg = iuPerMgAfter(review, log);
    next.vials = next.vials.update(vial, {
      iuPerMg,
      alerted: turnedLow ? [...vial.alerted, 'low'] : vial.alerted,
    });
  }
  const alert = turnedLow ? lowStockAlert(next, vial) : null;
  const remixed = remixedVial(state, next, [log, review.edited]);
  const result = { log, peptide: review.peptide, vial, remixed, alert };
  return { ...upToDate(next, now), result };
}

export function deleteDose(state, { id }, now) {
  const log = existing(state.doseLogs.get(id), 'dose');
  const next = swapLog(state, log, null);
  const remixed = remixedVial(state, next, [log]);
  const result = { log, vial: next.vials.get(log.vialId), remixed };
  return { ...upToDate(next, now), result };
}
