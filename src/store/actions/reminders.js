import { existing, refuseIf } from '@/src/lib/refusal';
import { syringeGroupOf } from '@/src/lib/schedule/due';
import { isPending } from '@/src/lib/schedule/pending';
import { MINUTE, startOfMinute } from '@/src/lib/time/days';
import { checkReminderFree } from './checks';
import { upToDate } from './upkeep';

const SNOOZE = 30 * MINUTE;

/** Skips one reminder by its `id`, or several by their `ids`. */
export function skipReminder(state, { id, ids = [id] }, now) {
  const skipped = ids.map((each) => existing(state.reminders.get(each), 'reminder'));
  for (const reminder of skipped) checkReminderFree(reminder);
  const reminders = state.reminders.update(skipped, { status: 'skipped', snoozedUntil: null });
  return upToDate({ ...state, reminders }, now);
}

/** Alerts again later for a reminder and those that share its syringe. They stay due as they were. */
export function snoozeReminder(initial, { id }, now) {
  const state = upToDate(initial, now);
  const reminder = existing(state.reminders.get(id), 'reminder');
  refuseIf(!isPending(reminder), 'This dose is no longer due.');
  const until = startOfMinute(Math.max(now, reminder.dueAt)) + SNOOZE;
  const reminders = state.reminders.update(syringeGroupOf(state, reminder), {
    snoozedUntil: until,
  });
  return { ...state, reminders, result: { until } };
}
