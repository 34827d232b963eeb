import { pendingReminders } from '../progress/outcomes';
import { addDays, dayOf, HOUR } from '../time/days';
import { firstDayFrom, slotsOn } from './days';

export const GRACE = 12 * HOUR;
export const DAYS_AHEAD = 14;

const MISSED_SHOWN_DAYS = 7;

const byDueTime = (a, b) => a.dueAt - b.dueAt;

export const activeProtocols = ({ protocols }) =>
  protocols.all().filter(({ status }) => status === 'active');

export const doseOf = ({ dose, unit, part }) => ({ amount: dose, unit, part });

/** A backup may leave a protocol unnamed. */
export const nameOf = ({ peptides }, { name, peptideId }) => name || peptides.get(peptideId).name;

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
      ({ date, status, protocolId }) => protocolId && (date === today || status === 'pending'),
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

export const nearestTo = (instant, items, timeOf) =>
  [...items].sort((a, b) => Math.abs(timeOf(a) - instant) - Math.abs(timeOf(b) - instant))[0];

/** The reminders within 12 hours of a dose, of its protocol or else its peptide. */
export function remindersNear(state, { takenAt, protocolId, peptideId }) {
  const day = dayOf(takenAt);
  return state.reminders
    .between(addDays(day, -1), addDays(day, 1))
    .filter(
      (reminder) =>
        Math.abs(reminder.dueAt - takenAt) <= GRACE &&
        (protocolId
          ? reminder.protocolId === protocolId
          : state.protocols.get(reminder.protocolId)?.peptideId === peptideId),
    );
}

export const isFreeFor = (reminder, logId) =>
  reminder.status !== 'completed' || reminder.doseLogId === logId;

/** Two protocols can share a time, and then a dose goes to the one that is still open. */
function nearestReminder(state, draft) {
  const near = remindersNear(state, draft);
  const nearest = nearestTo(draft.takenAt, near, ({ dueAt }) => dueAt);
  return near.find((each) => each.dueAt === nearest.dueAt && isFreeFor(each, draft.id));
}

/** The reminder that a dose completes. Its `reminderId` is an id, null for none, or left out. */
export function reminderFor(state, draft) {
  const reminder =
    draft.reminderId === undefined
      ? nearestReminder(state, draft)
      : state.reminders.get(draft.reminderId);
  return reminder && isFreeFor(reminder, draft.id) ? reminder : null;
}

/** Whether a dose can be logged for it: it is stored, still open, and not far ahead. */
export const isLoggable = ({ id, protocolId, status, dueAt }, now) =>
  Boolean(id && protocolId) && status !== 'completed' && dueAt - now <= GRACE;
