import { exact } from '../../lib/numbers/exact';
import { pendingReminders } from '../../lib/progress/outcomes';
import { existing, refuseIf } from '../../lib/refusal';
import { GRACE, reminderFor } from '../../lib/schedule/agenda';
import { occursOn } from '../../lib/schedule/days';
import { addDays, dayOf } from '../../lib/time/days';
import { newId } from '../ids';
import { plan, upkeep } from './upkeep';

const LONGEST_CYCLE_DAYS = 730;

function dropPending(state, id, fromDay = '') {
  const pending = pendingReminders(state);
  const remove = pending.filter(({ protocolId, date }) => protocolId === id && date >= fromDay);
  return { ...state, reminders: state.reminders.change({ remove }) };
}

/** A dose logged before its reminder existed still completes it. */
function claimLoggedDoses(state, { id: protocolId, peptideId }, now) {
  let { reminders, doseLogs } = state;
  for (const log of doseLogs.between(now - 2 * GRACE, now)) {
    if (log.peptideId !== peptideId || reminders.latest('doseLogId', log.id)) continue;
    const reminder = reminderFor({ ...state, reminders }, { ...log, protocolId });
    if (reminder?.status !== 'pending' || reminder.date !== dayOf(now)) continue;
    if (reminder.dueAt > now && dayOf(log.takenAt) !== reminder.date) continue;
    reminders = reminders.update(reminder, { status: 'completed', doseLogId: log.id });
    doseLogs = doseLogs.update(log, { protocolId });
  }
  return { ...state, reminders, doseLogs };
}

function replan(state, id, now) {
  const protocol = state.protocols.get(id);
  if (protocol.status !== 'active') return state;
  const today = dayOf(now);
  const planned = plan(dropPending(state, id, today), protocol, today, now, now - GRACE);
  return upkeep(claimLoggedDoses(planned, protocol, now), null, now);
}

function hasDayFrom(protocol, today) {
  const from = protocol.startDate > today ? protocol.startDate : today;
  const soon = Array.from({ length: LONGEST_CYCLE_DAYS }, (_, offset) => addDays(from, offset));
  return [...soon, ...protocol.customDates].some((day) => day >= from && occursOn(protocol, day));
}

/** Adds a protocol, or with an `id` edits one. Only what is pending changes. */
export function saveProtocol(initial, { id, ...fields }, now) {
  const state = upkeep(initial, null, now);
  const peptide = existing(state.peptides.get(fields.peptideId), 'peptide');
  const old = id ? existing(state.protocols.get(id), 'protocol') : null;
  const { status = 'active', createdAt = now, pausedAt, resumedAt } = old ?? {};
  const protocol = {
    customDates: [],
    ...fields,
    id: id ?? newId(),
    name: fields.name || peptide.name,
    status,
    createdAt,
    pausedAt,
    resumedAt,
  };
  refuseIf(exact(protocol.dose).lte(0), 'The dose must be more than 0.');
  if (status !== 'ended' && !hasDayFrom(protocol, dayOf(now))) {
    return { result: { problem: 'This schedule has no day left between its start and its end.' } };
  }
  const protocols = state.protocols.change({ remove: old ? [old] : [], add: [protocol] });
  return {
    ...replan({ ...state, protocols }, protocol.id, now),
    result: { protocolId: protocol.id },
  };
}

function withFields(initial, id, fields, now) {
  const state = upkeep(initial, null, now);
  const protocol = existing(state.protocols.get(id), 'protocol');
  return dropPending({ ...state, protocols: state.protocols.update(protocol, fields) }, id);
}

export const pauseProtocol = (state, { id }, now) =>
  withFields(state, id, { status: 'paused', pausedAt: now }, now);

export const resumeProtocol = (state, { id }, now) =>
  replan(withFields(state, id, { status: 'active', pausedAt: null, resumedAt: now }, now), id, now);

export const endProtocol = (state, { id }, now) => withFields(state, id, { status: 'ended' }, now);

/** Its doses and past reminders stay, with no protocol. */
export function deleteProtocol(initial, { id }, now) {
  const state = endProtocol(initial, { id }, now);
  const orphan = (table) => table.update(table.where('protocolId', id), { protocolId: null });
  return {
    ...state,
    protocols: state.protocols.remove(state.protocols.get(id)),
    reminders: orphan(state.reminders),
    doseLogs: orphan(state.doseLogs),
  };
}
