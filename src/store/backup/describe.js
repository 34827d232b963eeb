import { writeTyped } from '@/src/lib/numbers/write';
import { dayOf } from '@/src/lib/time/days';
import { writeFullDay } from '@/src/lib/time/write';
import { listOf } from '@/src/lib/words';

const NOUNS = {
  doseLogs: 'doses',
  vials: 'vials',
  protocols: 'protocols',
  wellnessEntries: 'check-ins',
};

/** What a backup holds, for the question before a restore. */
export function describeBackup(backup) {
  const counts = Object.entries(NOUNS).map(([table, noun]) =>
    writeTyped(backup[table].length, noun),
  );
  const made = backup.exportedAt ? ` from ${writeFullDay(dayOf(backup.exportedAt))}` : '';
  return `This backup${made} holds ${listOf(counts)}.`;
}
