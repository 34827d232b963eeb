import { addDays, DAY, dayOf, HOUR } from '../time/days';
import { byDueTime, GRACE, remindersOf } from './agenda';
import { longestGap } from './gaps';
import { reminderFor } from './matching';
import { isAnswered, isPending } from './pending';
import { currentPhase, doseFor, isRunning } from './protocols';

const MISSED_SHOWN = 7 * DAY;

/** A dose gets its large card this long before it is due, whichever day that is. */
export const NEAR = 2 * HOUR;

/** The reminders `among` these that are drawn into one syringe with this one, itself included. */
function drawnWith({ protocols }, reminder, among) {
  const syringeOf = (each) => isPending(each) && protocols.get(each.protocolId)?.sharedSyringe;
  const syringe = syringeOf(reminder);
  if (!syringe) return [reminder];
  const createdAt = ({ protocolId }) => protocols.get(protocolId).createdAt;
  return among
    .filter((each) => each.dueAt === reminder.dueAt && syringeOf(each) === syringe)
    .sort((a, b) => createdAt(a) - createdAt(b));
}

/** Reminders in groups: each alone, but for the pending ones that share a syringe. */
export const bySyringe = (state, reminders) =>
  reminders.flatMap((reminder) => {
    const group = drawnWith(state, reminder, reminders);
    return group[0] === reminder ? [group] : [];
  });

export const syringeGroupOf = (state, reminder) =>
  drawnWith(state, reminder, state.reminders.between(reminder.date, reminder.date));

/** Today's reminders by syringe, after any of yesterday's that can still be taken. */
export function todaysGroups(state, now) {
  const today = dayOf(now);
  // Today is drawn before upkeep has marked what was missed overnight.
  const isStillDue = (each) => isPending(each) && now - each.dueAt < GRACE;
  const shown = state.reminders
    .between(addDays(today, -1), today)
    .filter(
      (each) => (each.protocolId || each.doseLogId) && (each.date === today || isStillDue(each)),
    )
    .sort(byDueTime);
  return bySyringe(state, shown);
}

/** Whether its protocol has had a reminder since, or its peptide a dose. */
function isOvertaken(state, missed, reminders, now) {
  const { peptideId } = doseFor(state, missed);
  return (
    reminders.some(
      (each) => each.dueAt > missed.dueAt && (each.dueAt <= now || isAnswered(each)),
    ) || state.doseLogs.between(missed.dueAt, now).some((log) => log.peptideId === peptideId)
  );
}

/**
 * The missed reminders of earlier days that Today shows: those that turned missed today, and recent
 * ones that nothing has overtaken. The Calendar keeps all the others.
 */
export function missedToShow(state, now) {
  const today = dayOf(now);
  return state.protocols
    .all()
    .filter(isRunning)
    .flatMap((protocol) => {
      const since = now - Math.max(MISSED_SHOWN, longestGap(currentPhase(protocol)));
      const own = remindersOf(state, protocol, dayOf(Math.max(0, since)), addDays(today, 1));
      return own.filter(
        (each) =>
          each.status === 'missed' &&
          each.date < today &&
          doseFor(state, each) &&
          (dayOf(each.dueAt + GRACE) === today || !isOvertaken(state, each, own, now)),
      );
    })
    .sort(byDueTime);
}

/** Lower is more pressing: what is due, then what is missed or comes later today. */
const urgencyOf = (reminder, now) =>
  Math.abs(reminder.dueAt - now) - (isPending(reminder) && reminder.dueAt <= now + HOUR ? DAY : 0);

/**
 * The open reminder that a dose taken now would complete, or null. With no peptide given, it is the
 * most pressing of any peptide's that is near, or for today or earlier.
 */
export function dueReminder(state, now, peptideId) {
  if (peptideId) {
    const reminder = reminderFor(state, { peptideId, takenAt: now });
    return reminder && !isAnswered(reminder) ? reminder : null;
  }
  const running = state.protocols.all().filter(isRunning);
  const due = [...new Set(running.map((protocol) => protocol.peptideId))]
    .map((id) => dueReminder(state, now, id))
    .filter(
      (reminder) => reminder && (reminder.date <= dayOf(now) || reminder.dueAt - now <= NEAR),
    );
  return due.sort((a, b) => urgencyOf(a, now) - urgencyOf(b, now))[0] ?? null;
}
