import { existing } from '@/src/lib/refusal';
import { checkReminderFree } from './checks';
import { upToDate } from './upkeep';

export function skipReminder(state, { id }, now) {
  const reminder = existing(state.reminders.get(id), 'reminder');
  checkReminderFree(reminder);
  const reminders = state.reminders.update(reminder, { status: 'skipped' });
  return upToDate({ ...state, reminders }, now);
}
