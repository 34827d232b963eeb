import { pendingReminders } from '../progress/outcomes';
import { addDays, dayOf, HOUR } from '../time/days';
import { firstDayFrom, slotsOn } from './days';
import { activeProtocols } from './protocols';

/** How far a dose may lie from its reminder, and so how long a reminder takes to be missed. */
export const GRACE = 12 * HOUR;
export const DAYS_AHEAD = 14;

const MISSED_SHOWN_DAYS = 7;

export const byDueTime = (a, b) => a.dueAt - b.dueAt;

/** What these protocols will give on a day that is beyond their stored reminders. */
export const unstoredOn = (protocols, day) =>
  protocols.flatMap((protocol) =>
    protocol.plannedThrough && day > protocol.plannedThrough ? slotsOn(protocol, day) : [],
  );

/** A day's stored reminders and, beyond those stored, what the schedules will give. */
export const agendaOn = (state, day) =>
  [...state.reminders.between(day, day), ...unstoredOn(activeProtocols(state), day)].sort(
    byDueTime,
  );

export const remindersOn = ({ reminders }, protocolId, day) =>
  reminders.between(day, day).filter((each) => each.protocolId === protocolId);

/** The stored reminder for one of a protocol's times on a day, if there is one. */
export const reminderAt = (state, { protocolId, date, time }) =>
  remindersOn(state, protocolId, date).find((each) => each.time === time);

/** Every dose still to take, soonest first, for as many days as asked. */
export function* dosesAhead(state, now, days) {
  const protocols = activeProtocols(state);
  if (!protocols.length) return;
  const pending = pendingReminders(state).reverse();
  const today = dayOf(now);
  for (let offset = -1; offset <= days; offset++) {
    const day = addDays(today, offset);
    const stored = pending.filter(({ date }) => date === day);
    yield* [...stored, ...unstoredOn(protocols, day)].sort(byDueTime);
  }
}

/** The soonest dose that any of these protocols has still to give, or null. */
export function nextDose(state, protocols) {
  const pending = pendingReminders(state);
  const doses = protocols.flatMap((protocol) => {
    const { id, plannedThrough } = protocol;
    const stored = pending.filter(({ protocolId }) => protocolId === id);
    if (stored.length || !plannedThrough) return stored;
    const day = firstDayFrom(protocol, addDays(plannedThrough, 1));
    return day ? slotsOn(protocol, day) : [];
  });
  return doses.sort(byDueTime)[0] ?? null;
}

/** Today's reminders, after any of yesterday's that can still be taken. */
export function todaysReminders(state, now) {
  const today = dayOf(now);
  return state.reminders
    .between(addDays(today, -1), today)
    .filter(
      ({ date, status, protocolId, doseLogId }) =>
        (protocolId || doseLogId) && (date === today || status === 'pending'),
    )
    .sort(byDueTime);
}

/**
 * Doses missed in the last week that nothing has overtaken: their protocol has had no reminder
 * since, today included, and their peptide no dose. The calendar keeps all the others.
 */
export function looseEnds(state, now) {
  const today = dayOf(now);
  const recent = state.reminders.between(addDays(today, -MISSED_SHOWN_DAYS), today).sort(byDueTime);
  return activeProtocols(state).flatMap(({ id, peptideId, resumedAt }) => {
    const last = recent.findLast(({ protocolId }) => protocolId === id);
    if (last?.status !== 'missed' || last.date === today || last.dueAt < resumedAt) return [];
    const since = state.doseLogs.between(last.dueAt - GRACE, now + HOUR);
    return since.some((log) => log.peptideId === peptideId) ? [] : last;
  });
}
