import { pendingReminders } from '@/src/lib/progress/outcomes';
import { byDueTime, GRACE, remindersOn } from '@/src/lib/schedule/agenda';
import { slotsOn } from '@/src/lib/schedule/days';
import { completedBy, nearestTo, reminderFor } from '@/src/lib/schedule/matching';
import { dayOf } from '@/src/lib/time/days';
import { planReminders, upToDate } from './upkeep';

const timesOn = (protocol, day) => slotsOn(protocol, day).map(({ time }) => time);
const without = (all, some) => all.filter((each) => !some.includes(each));

export function dropPending(state, id, isDropped = () => true) {
  const remove = pendingReminders(state).filter((r) => r.protocolId === id && isDropped(r));
  return { ...state, reminders: state.reminders.change({ remove }) };
}

/** Whether a reminder is today's, of a protocol that has been paused, ended or deleted since. */
const isAbandoned = (state, { protocolId, date }, now) =>
  date === dayOf(now) && state.protocols.get(protocolId)?.status !== 'active';

/** Whether a dose was for this reminder, and not for an earlier time or day that has none stored. */
function wasMeantFor(log, reminder, protocol, now) {
  const slot = nearestTo(log.takenAt, slotsOn(protocol, reminder.date), ({ dueAt }) => dueAt);
  const isInTime = reminder.dueAt <= now || dayOf(log.takenAt) === reminder.date;
  return slot.time === reminder.time && isInTime;
}

/** A dose that is already logged completes the `added` reminder that it was meant for. */
function claimLoggedDoses(state, protocol, added, now) {
  const { id: protocolId, peptideId } = protocol;
  let { reminders, doseLogs } = state;
  for (const log of doseLogs.between(now - 2 * GRACE, now)) {
    const held = completedBy({ reminders }, log);
    if (log.peptideId !== peptideId || (held && !isAbandoned(state, held, now))) continue;
    const reminder = reminderFor({ ...state, reminders }, { ...log, protocolId });
    if (!added.includes(reminder) || !wasMeantFor(log, reminder, protocol, now)) continue;
    if (held) reminders = reminders.remove(held);
    reminders = reminders.update(reminder, { status: 'completed', doseLogId: log.id });
    doseLogs = doseLogs.update(log, { protocolId });
  }
  return { ...state, reminders, doseLogs };
}

/** Reminders that an edit added to today's, rather than moved, at times that have passed. */
const addedTooLate = ({ added, dropped, old }, now) =>
  timesOn(old, dayOf(now)).length && dayOf(old.createdAt) < dayOf(now)
    ? added.slice(0, Math.max(0, added.length - dropped.length)).filter(({ dueAt }) => dueAt < now)
    : [];

/** Pending reminders whose new time is too long past to be stored, so that they have to stand. */
function movedTooEarly({ added, dropped, old, protocol }, now) {
  const oldTimes = timesOn(old, dayOf(now));
  const stoodBefore = dropped.some(({ time }) => !oldTimes.includes(time));
  const unstored = slotsOn(protocol, dayOf(now)).filter(
    ({ time, dueAt }) => dueAt <= now - GRACE && (stoodBefore || !oldTimes.includes(time)),
  );
  return dropped.slice(added.length, added.length + unstored.length);
}

/**
 * Plans a protocol afresh from today. A reminder at one of today's times is left as it is. After an
 * edit, `old` is the protocol as it was.
 */
export function replan(state, id, now, old) {
  const protocol = state.protocols.get(id);
  if (protocol.status !== 'active') return upToDate(state, now);
  const today = dayOf(now);
  const times = timesOn(protocol, today);
  const isOutdated = ({ date, time }) => date > today || (date === today && !times.includes(time));
  const next = planReminders(dropPending(state, id, isOutdated), protocol, today, now, now - GRACE);

  const [before, after] = [state, next].map((each) => remindersOn(each, id, today).sort(byDueTime));
  const edit = { old, protocol, added: without(after, before), dropped: without(before, after) };
  const reminders = old
    ? next.reminders.change({ remove: addedTooLate(edit, now), add: movedTooEarly(edit, now) })
    : next.reminders;
  return upToDate(claimLoggedDoses({ ...next, reminders }, protocol, edit.added, now), now);
}
