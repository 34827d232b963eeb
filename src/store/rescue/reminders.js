import { reminderFor } from '@/src/lib/schedule/matching';
import { upToDate } from '../actions/upkeep';

/**
 * Upkeep plans the latest reminders again once they are lost, as if none had been answered. The
 * doses complete them here, so that one that was taken is neither missed nor due a second time.
 */
export function withRemindersRebuilt(state, losses, now) {
  if (!losses.some(({ table }) => table === 'reminders')) return state;
  const kept = state.reminders.all();
  const [keptIds, linked] = ['id', 'doseLogId'].map((key) => new Set(kept.map((r) => r[key])));
  const unlinked = state.doseLogs.all().filter((dose) => dose.protocolId && !linked.has(dose.id));

  return unlinked.reduce(
    (next, dose) => {
      const reminder = reminderFor(next, dose);
      if (!reminder || keptIds.has(reminder.id)) return next;
      const completed = { status: 'completed', doseLogId: dose.id };
      return { ...next, reminders: next.reminders.update(reminder, completed) };
    },
    upToDate(state, now),
  );
}
