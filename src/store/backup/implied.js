import { convert, wholeAmount } from '@/src/lib/draw/amounts';
import { toExactText } from '@/src/lib/numbers/exact';
import { dayOf, timeOf } from '@/src/lib/time/days';
import { indexBy } from './index-by';

function withDeductions({ doseLogs, ...backup }) {
  const [peptides, vials] = [indexBy(backup.peptides), indexBy(backup.vials)];
  return doseLogs.map((log) => {
    if (log.deducted !== undefined || !log.vialId) return log;
    const amount = wholeAmount(log, peptides.get(log.peptideId).parts);
    const deducted = convert(amount, log.unit, vials.get(log.vialId).unit, log.iuPerMg);
    return { ...log, deducted: toExactText(deducted) };
  });
}

function withWallClock({ reminders, ...backup }) {
  const protocols = indexBy(backup.protocols);
  return reminders.flatMap((reminder) => {
    if (reminder.date && reminder.time) return reminder;
    const time = timeOf(reminder.dueAt);
    // Planned in another time zone, it would come due at the wrong hour. Upkeep plans it anew.
    const isAstray = !protocols.get(reminder.protocolId)?.times.includes(time);
    if (reminder.status === 'pending' && isAstray) return [];
    return { ...reminder, date: dayOf(reminder.dueAt), time };
  });
}

/** Works out what a file may leave unsaid: what a dose took, and a reminder's day and time. */
export const withImplied = (backup) => ({
  ...backup,
  doseLogs: withDeductions(backup),
  reminders: withWallClock(backup),
});
