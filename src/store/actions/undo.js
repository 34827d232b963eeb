import { Refusal, refuseIf } from '@/src/lib/refusal';
import { isAnswered } from '@/src/lib/schedule/pending';
import { drawsOf } from '@/src/lib/vials/ledger';
import { recountVial } from '@/src/lib/vials/recount';
import { isSameValue, rowChanges } from '../row-changes';
import { TABLE_NAMES } from '../schema';
import { checkChanges } from '../write-checks';
import { upToDate } from './upkeep';

const OVERTAKEN = 'This cannot be undone, because a later change depends on it.';

// An earned badge stays.
const UNDONE_TABLES = TABLE_NAMES.filter((name) => name !== 'badges');

/*
 * A row less what follows from the clock or from other rows. Those parts are worked out afresh
 * after an undo, so a change to them since is no obstacle.
 */
const AS_CHOSEN = {
  vials: ({ balance, alerted, ...vial }) => ({
    ...vial,
    state: vial.state === 'empty' ? 'in_use' : vial.state,
  }),
  protocols: ({ ranOut, ...protocol }) => ({
    ...protocol,
    status: ranOut ? (protocol.pausedAt ? 'paused' : 'active') : protocol.status,
  }),
  reminders: ({ dueAt, snoozedUntil, ...reminder }) => ({
    ...reminder,
    status: reminder.status === 'missed' ? 'pending' : reminder.status,
  }),
};

/** The `current` fields, with those that went from `before` to `after` put back. */
function revertFields(current, { before, after }, asChosen = (row) => row) {
  const [was, became, is] = [before, after, current].map(asChosen);
  const reverted = { ...current };
  for (const name of Object.keys(before)) {
    if (isSameValue(before[name], after[name]) || isSameValue(current[name], before[name]))
      continue;
    const wasChosenTwice = ![was, became].some((row) => isSameValue(row[name], is[name]));
    const wasChosen = !isSameValue(was[name], became[name]);
    refuseIf(wasChosenTwice && wasChosen, OVERTAKEN);
    if (!wasChosenTwice) reverted[name] = before[name];
  }
  return reverted;
}

/** What a row becomes, given that it has changed to `current` since. Undefined is no row. */
function revertRow(current, change, asChosen = (row) => row) {
  if (!current || !change.after) return current;
  if (change.before) return revertFields(current, change, asChosen);
  refuseIf(!isSameValue(asChosen(current), asChosen(change.after)), OVERTAKEN);
  return undefined;
}

function revertTable(name, state, undo) {
  if (state[name] === undo.after[name]) return undo.before[name];
  const since = rowChanges(undo.after[name], state[name]);
  const [remove, add] = [[], []];
  for (const [id, change] of rowChanges(undo.before[name], undo.after[name])) {
    const current = since.has(id) ? since.get(id).after : change.after;
    const reverted = since.has(id) ? revertRow(current, change, AS_CHOSEN[name]) : change.before;
    if (current) remove.push(current);
    if (reverted) add.push(reverted);
  }
  return state[name].change({ remove, add });
}

/** Reminders made since from a plan that is now undone go. Upkeep makes the earlier plan's. */
function withoutLaterReminders(state, reverted, undo) {
  const replanned = rowChanges(undo.before.protocols, undo.after.protocols);
  const remove = [...rowChanges(undo.after.reminders, state.reminders).values()]
    .filter(({ before, after }) => !before && replanned.has(after.protocolId))
    .map(({ after }) => after);
  refuseIf(remove.some(isAnswered), OVERTAKEN);
  return { ...reverted, reminders: reverted.reminders.change({ remove }) };
}

/** A later row may point to one that the undo removes, or have taken the date of one it brings back. */
function checkStillSound(state, reverted) {
  try {
    checkChanges(state, reverted);
  } catch (error) {
    throw error instanceof Refusal ? new Refusal(OVERTAKEN) : error;
  }
}

/** Vials that both the undone action and a later one touched are counted again from their history. */
function withVialsRecounted(state, reverted, undo) {
  const since = rowChanges(undo.after.vials, state.vials);
  const doses = [...rowChanges(state.doseLogs, reverted.doseLogs).values()];
  const ids = new Set([
    ...rowChanges(undo.before.vials, undo.after.vials).keys(),
    ...doses
      .flatMap(({ before, after }) => [before, after])
      .filter(Boolean)
      .flatMap(drawsOf)
      .map(({ vialId }) => vialId),
  ]);
  const remove = [...ids]
    .filter((id) => since.has(id) || state.doseLogs !== undo.after.doseLogs)
    .map((id) => reverted.vials.get(id))
    .filter(Boolean);
  const add = remove.map(({ id }) => recountVial(reverted, id, [state, undo.before]));
  return { ...reverted, vials: reverted.vials.change({ remove, add }) };
}

/**
 * Takes back any one action, given the `undo` of its commit: the states before and after it. What
 * has happened since stays. Where that cannot be, it refuses and changes nothing.
 */
export function undoChange(state, undo, now) {
  const settings = { before: undo.before.settings, after: undo.after.settings };
  const reverted = {
    ...state,
    ...Object.fromEntries(UNDONE_TABLES.map((name) => [name, revertTable(name, state, undo)])),
    ...(settings.before !== settings.after && { settings: revertFields(state.settings, settings) }),
  };
  const isLatest = UNDONE_TABLES.every((name) => state[name] === undo.after[name]);
  if (isLatest) return upToDate(reverted, now);
  const merged = withoutLaterReminders(state, reverted, undo);
  checkStillSound(state, merged);
  return upToDate(withVialsRecounted(state, merged, undo), now);
}
