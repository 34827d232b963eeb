import { writeTyped } from '@/src/lib/numbers/write';
import { dayOf } from '@/src/lib/time/days';
import { writeFullDay } from '@/src/lib/time/write';
import { listOf } from '@/src/lib/words';
import { NOUNS, writeLoss } from '../rescue/describe';

const COUNTED = ['doseLogs', 'vials', 'protocols', 'wellnessEntries'];

/** What a backup holds, for the question before a restore. */
export function describeBackup(backup) {
  const counts = COUNTED.map((table) => writeTyped(backup[table].length, NOUNS[table]));
  const made = backup.exportedAt ? ` from ${writeFullDay(dayOf(backup.exportedAt))}` : '';
  const lost = backup.losses.map(writeLoss).join('; ');
  return `This backup${made} holds ${listOf(counts)}.${lost && ` Damaged and left out: ${lost}.`}`;
}
