import { countOutcomes } from '@/src/lib/progress/outcomes';
import { IN_DOUBT, summariseMonth } from '@/src/lib/schedule/pending';
import { dayOf, monthOf, timeOf } from '@/src/lib/time/days';
import { blendPart, demandPart, doseUnit, doubtWith } from './common';
import { table } from './declare';
import {
  day,
  dayCount,
  demand,
  positive,
  idIn,
  implied,
  instant,
  name,
  oneOf,
  optional,
  text,
  time,
  usually,
} from './kinds';

/** A file may give only the instant, and the day and time are then those of this time zone. */
export function withWallClock(reminder, { find }) {
  if (reminder.date && reminder.time) return reminder;
  const time = timeOf(reminder.dueAt);
  // Planned in another time zone, it would come due at the wrong hour. Upkeep plans it anew.
  const isAstray = !find('protocols', reminder.protocolId)?.times.includes(time);
  if (reminder.status === 'pending' && isAstray) return null;
  return { ...reminder, date: dayOf(reminder.dueAt), time };
}

export const reminders = table({
  orderBy: 'date',
  pageOf: (date, reminder) => (reminder?.doubt ? IN_DOUBT : monthOf(date)),
  summarise: summariseMonth,
  tally: countOutcomes,
  fields: {
    id: name,
    date: implied(day),
    time: implied(time),
    dueAt: instant,
    protocolId: optional(idIn('protocols')),
    doseLogId: optional(idIn('doseLogs')),
    status: usually(oneOf('pending', 'completed', 'skipped', 'missed'), 'completed'),
    phase: optional(dayCount(0), 0),
    snoozedUntil: optional(instant),
    // These hold its dose once its protocol is deleted or has another peptide.
    peptideId: optional(idIn('peptides')),
    amount: optional(positive),
    unit: optional(doseUnit),
    part: blendPart,
    // Only a missed reminder of a deleted protocol has this.
    doubt: doubtWith({}),
  },
  check: ({ peptideId, amount, unit }) =>
    demand(!peptideId || (amount && unit), 'names a peptide but no dose'),
  checkLinks: (reminder, find) =>
    reminder.peptideId && demandPart(find('peptides', reminder.peptideId), reminder),
  file: {
    fields: { notificationId: optional(text) },
    // A scheduled notification belongs to one phone.
    write: (reminder) => ({ ...reminder, notificationId: '' }),
  },
  upgrade: withWallClock,
});
