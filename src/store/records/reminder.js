import { countOutcomes, dayOutcomes } from '@/src/lib/progress/outcomes';
import { dayOf, monthOf, timeOf } from '@/src/lib/time/days';
import { table } from './declare';
import { day, idIn, implied, instant, name, oneOf, optional, text, time, usually } from './kinds';

/** A file may give only the instant, and the day and time are then those of this time zone. */
function withWallClock(reminder, { find }) {
  if (reminder.date && reminder.time) return reminder;
  const time = timeOf(reminder.dueAt);
  // Planned in another time zone, it would come due at the wrong hour. Upkeep plans it anew.
  const isAstray = !find('protocols', reminder.protocolId)?.times.includes(time);
  if (reminder.status === 'pending' && isAstray) return null;
  return { ...reminder, date: dayOf(reminder.dueAt), time };
}

export const reminders = table({
  orderBy: 'date',
  pageOf: monthOf,
  summarise: dayOutcomes,
  tally: countOutcomes,
  fields: {
    id: name,
    date: implied(day),
    time: implied(time),
    dueAt: instant,
    protocolId: optional(idIn('protocols')),
    doseLogId: optional(idIn('doseLogs')),
    status: usually(oneOf('pending', 'completed', 'skipped', 'missed'), 'completed'),
  },
  file: {
    fields: { notificationId: optional(text) },
    // A scheduled notification belongs to one phone.
    write: (reminder) => ({ ...reminder, notificationId: '' }),
  },
  upgrade: withWallClock,
});
