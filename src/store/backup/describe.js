import { writeTyped } from '../../lib/numbers/write';
import { dayOf } from '../../lib/time/days';
import { writeFullDay } from '../../lib/time/write';
import { listOf } from '../../lib/words';

const NOUNS = {
  doseLogs: 'dose',
  vials: 'vial',
  protocols: 'protocol',
  wellnessEntries: 'check-in',
};

/** What a backup holds, for the question before a restore. */
export function describeBackup(backup) {
  const counts = Object.entries(NOUNS).map(([table, noun]) => {
    const count = backup[table].length;
    return `${writeTyped(count)} ${noun}${count === 1 ? '' : 's'}`;
  });
  const made = backup.exportedAt ? ` from ${writeFullDay(dayOf(backup.exportedAt))}` : '';
  return `This backup${made} holds ${listOf(counts)}.`;
}
