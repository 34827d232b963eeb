import { existing } from '@/src/lib/refusal';
import { checkReminderFree } from './checks';
import { upToDate } from './upkeep';

function mark(state, id, status, now) {
  const reminder = existing(state.reminders.get(id), 'reminder');
  checkReminderFree(reminder);
  return upToDate({ ...state, reminders: state.reminders.update(reminder, { status }) }, now);
}

export const skipReminder = (state, { id }, now) => mark(state, id, 'skipped', now);
export const reopenReminder = (state, { id }, now) => mark(state, id, 'pending', now);
