import { addDays, dayOf, HOUR } from '../time/days';
import { slotsOn } from './days';

export const GRACE = 12 * HOUR;
export const DAYS_AHEAD = 14;

const byDueTime = (a, b) => a.dueAt - b.dueAt;

export const activeProtocols = ({ protocols }) =>
  protocols.all().filter(({ status }) => status === 'active');

export const doseOf = ({ dose, unit, part }) => ({ amount: dose, unit, part });

/** A day's stored reminders and, beyond those stored, what the schedules will give. */
export const agendaOn = (state, day) =>
  [
    ...state.reminders.between(day, day),
    ...activeProtocols(state).flatMap((protocol) =>
      protocol.plannedThrough && day > protocol.plannedThrough ? slotsOn(protocol, day) : [],
    ),
  ].sort(byDueTime);

/** Every dose still to take, soonest first, for as many days as asked. */
export function* dosesAhead(state, now, days) {
  if (!activeProtocols(state).length) return;
  for (let offset = -1; offset <= days; offset++) {
    yield* agendaOn(state, addDays(dayOf(now), offset)).filter(
      ({ status }) => status === 'pending',
    );
  }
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

/** The reminder that a dose completes. Its `reminderId` is an id, null for none, or left out. */
export function reminderFor(state, draft) {
  const reminder =
    draft.reminderId === undefined
      ? nearestTo(draft.takenAt, remindersNear(state, draft), ({ dueAt }) => dueAt)
      : state.reminders.get(draft.reminderId);
  return reminder && isFreeFor(reminder, draft.id) ? reminder : null;
}
