import { writeDose } from '../draw/describe-dose';
import { writeTyped } from '../numbers/write';
import { dayOf, daysBetween } from '../time/days';
import { writeDayAs, writeNearDay } from '../time/write';
import { capitalise, factLine } from '../words';
import { byDueTime, GRACE } from './agenda';
import { dueTimeOf } from './days';
import { writeDue, writeReminderDose } from './describe';
import { isFreeFor, neighboursOf, reminderFor, remindersAround } from './matching';
import { doseFor } from './protocols';

/* How the user is told which dose completes which reminder. */

const NAMED_BY_WEEKDAY = 6;

/** How many days after its reminder a dose was taken, or before if negative. Midnight alone is none. */
export const daysOff = (reminder, takenAt) =>
  Math.abs(takenAt - reminder.dueAt) < GRACE ? 0 : daysBetween(reminder.date, dayOf(takenAt));

/** "2 days late", "1 day early", or null. */
export function writeLateness(reminder, takenAt) {
  const days = daysOff(reminder, takenAt);
  return days ? `${writeTyped(Math.abs(days), 'days')} ${days > 0 ? 'late' : 'early'}` : null;
}

/** "Friday", or a near or a full day where that says it better. */
function writeWhichDay(day, now) {
  const days = Math.abs(daysBetween(dayOf(now), day));
  return days > 1 && days <= NAMED_BY_WEEKDAY ? writeDayAs(day, 'EEEE') : writeNearDay(day, now);
}

/** "08:00 · 2.5 mg · taken Friday, 2 days late". A taken dose reads as it was logged. */
export function describeOutcome(state, reminder, now) {
  const log = state.doseLogs.get(reminder.doseLogId);
  const dose = log ?? doseFor(state, reminder);
  const lateness = log && writeLateness(reminder, log.takenAt);
  return factLine(
    dueTimeOf(reminder),
    dose && writeDose(dose, state.peptides.get(dose.peptideId)),
    lateness && `taken ${writeWhichDay(dayOf(log.takenAt), now)}, ${lateness}`,
  );
}

/** "today’s dose", "Monday’s 20:00 dose" or "the dose of Mon 4 Jan". */
function writeWhichDose(reminder, around, now) {
  const days = Math.abs(daysBetween(dayOf(now), reminder.date));
  const sharesDay = around.some((each) => each.date === reminder.date && each.id !== reminder.id);
  const dose = sharesDay ? `${dueTimeOf(reminder)} dose` : 'dose';
  if (days > NAMED_BY_WEEKDAY) return `the ${dose} of ${writeNearDay(reminder.date, now)}`;
  return `${writeWhichDay(reminder.date, now)}’s ${dose}`;
}

/** "Completes Monday’s dose, 2 days late". Null where the dose has no reminder around it. */
export function describeCompletion(state, draft, now) {
  const around = remindersAround(state, draft);
  const reminder = reminderFor(state, draft);
  if (!reminder) return around.length ? 'An extra dose: it completes no reminder' : null;
  const lateness = writeLateness(reminder, draft.takenAt);
  return `Completes ${writeWhichDose(reminder, around, now)}${lateness ? `, ${lateness}` : ''}`;
}

/** The reminders that the user may choose for a dose: its own, its neighbours, and that day's. */
export function completionChoices(state, draft, now) {
  const around = remindersAround(state, draft);
  const { earlier, later } = neighboursOf(state, draft, around);
  const sameDay = around.filter(({ date }) => date === dayOf(draft.takenAt));
  const free = [...new Set([reminderFor(state, draft), earlier, later, ...sameDay])].filter(
    (each) => each && isFreeFor(each, draft.id),
  );
  return [
    ...free.sort(byDueTime).map((reminder) => ({
      value: reminder.id,
      label: capitalise(writeDue(reminder, now)),
      detail: factLine(writeReminderDose(state, reminder), writeLateness(reminder, draft.takenAt)),
    })),
    { value: null, label: 'No reminder: an extra dose' },
  ];
}
