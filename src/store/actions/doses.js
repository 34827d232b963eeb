import { withLikeDosesMerged } from '@/src/lib/doses/merge';
import { rowsOf } from '@/src/lib/doses/rows';
import { injectionOf, splitByVial } from '@/src/lib/history/injections';
import { existing } from '@/src/lib/refusal';
import { completedBy } from '@/src/lib/schedule/matching';
import { newId } from '../ids';
import { checkInjection } from './checks';
import { settleInjection } from './injection-steps';
import { upToDate } from './upkeep';
import { changeDoses } from './vial-draws';

const vialIdsOf = (logs) => [...new Set(logs.flatMap(splitByVial).map(({ vialId }) => vialId))];

/** Replaces the `before` rows with the `after` ones. Their vials follow, and reminders reopen. */
function replaceRows(state, before, after, now) {
  const { doseLogs, vials, alerts } = changeDoses(state, { remove: before, add: after }, now);
  const reopened = before.map((log) => completedBy(state, log)).filter(Boolean);
  const reminders = state.reminders.update(reopened, { status: 'pending', doseLogId: null });
  // A dose before a top-up changes how much was diluted.
  const remixed = vialIdsOf([...after, ...before])
    .map((id) => vials.get(id))
    .find((vial) => vial && vial.concentration !== state.vials.get(vial.id).concentration);
  return { next: { ...state, doseLogs, vials, reminders }, alerts, remixed };
}

function completeReminder(state, { reminder }, log) {
  if (!reminder) return state;
  const fields = { status: 'completed', doseLogId: log.id };
  return { ...state, reminders: state.reminders.update(state.reminders.get(reminder.id), fields) };
}

/** An IU per mg typed with a dose is the vial's from then on, and so is a fix of that value. */
function keepIuPerMg(state, { draft, edited }, log) {
  const vial = draft.iuPerMg && state.vials.get(log.vialId);
  if (!vial || !log.iuPerMg || vial.iuPerMg === log.iuPerMg) return state;
  const mendsIt = edited?.vialId === vial.id && edited.iuPerMg === vial.iuPerMg;
  if (vial.iuPerMg && !mendsIt) return state;
  return { ...state, vials: state.vials.update(vial, { iuPerMg: log.iuPerMg }) };
}

/** The saved rows that an injection replaces, with any that its edit has taken out. */
function rowsReplacedBy(state, doses) {
  const edited = doses.find(({ isEdit }) => isEdit);
  return edited ? injectionOf(state, state.doseLogs.get(edited.id)) : [];
}

function resultOf(state, logs, rest) {
  const vials = vialIdsOf(logs).map((id) => state.vials.get(id));
  const peptides = logs.map(({ peptideId }) => state.peptides.get(peptideId));
  return { logs, log: logs[0], peptides, vial: vials.at(-1), ...rest };
}

/** Logs an injection of one dose or several, or replaces a saved one. See `reviewInjection`. */
export function saveInjection(state, { answers, ...input }, now) {
  checkInjection(state, input, now);
  const before = rowsReplacedBy(state, input.doses);
  const doses = withLikeDosesMerged(input.doses);
  const removedIds = before.map(({ id }) => id).filter((id) => doses.every((d) => d.id !== id));

  const review = settleInjection(state, { ...input, doses, removedIds }, answers, now);
  if (review.startVial) return { result: review };

  const logs = rowsOf(review, newId);
  const { next, alerts, remixed } = replaceRows(review.state, before, logs, now);
  const followed = review.doses.reduce(
    (each, dose, index) =>
      keepIuPerMg(completeReminder(each, dose, logs[index]), dose, logs[index]),
    next,
  );
  const result = resultOf(followed, logs, { alerts, remixed, isNew: !before.length });
  return { ...upToDate(followed, now), result };
}

const asDraft = (state, log) => ({
  ...log,
  isEdit: true,
  secondAmount: null,
  reminderId: completedBy(state, log)?.id ?? null,
});

/** Saves one dose, given with its site, time and note. An edit keeps the rest of its injection. */
export function saveDose(state, { siteId, takenAt, note, syringeId, answers, ...dose }, now) {
  const saved = dose.isEdit
    ? injectionOf(state, existing(state.doseLogs.get(dose.id), 'dose'))
    : [dose];
  const doses = saved.map((log) => (log.id === dose.id ? dose : asDraft(state, log)));
  const changes = saveInjection(state, { doses, siteId, takenAt, note, syringeId, answers }, now);
  const log = changes.result.logs?.[doses.indexOf(dose)];
  return { ...changes, result: { ...changes.result, log } };
}

/** Deletes a dose, with the others that were in its syringe. */
export function deleteDose(state, { id }, now) {
  const logs = injectionOf(state, existing(state.doseLogs.get(id), 'dose'));
  const { next, alerts, remixed } = replaceRows(state, logs, [], now);
  return { ...upToDate(next, now), result: resultOf(next, logs, { alerts, remixed }) };
}
