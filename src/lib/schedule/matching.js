import { addDays, DAY, dayOf } from '../time/days';
import { GRACE } from './agenda';

/* Which reminder a dose belongs to. */

export const nearestTo = (instant, items, timeOf) =>
  [...items].sort((a, b) => Math.abs(timeOf(a) - instant) - Math.abs(timeOf(b) - instant))[0];

/** The reminders within `reach` of a dose, of its protocol or else its peptide. */
export function remindersNear(state, { takenAt, protocolId, peptideId }, reach = GRACE) {
  const [day, days] = [dayOf(takenAt), Math.ceil(reach / DAY)];
  return state.reminders
    .between(addDays(day, -days), addDays(day, days))
    .filter(
      (reminder) =>
        Math.abs(reminder.dueAt - takenAt) <= reach &&
        (protocolId
          ? reminder.protocolId === protocolId
          : state.protocols.get(reminder.protocolId)?.peptideId === peptideId),
    );
}

/** The reminder that a saved log completed, or null. */
export const completedBy = ({ reminders }, log) => reminders.latest('doseLogId', log?.id);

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
export const isLoggable = ({ id, status, dueAt }, now) =>
  Boolean(id) && status !== 'completed' && dueAt - now <= GRACE;
