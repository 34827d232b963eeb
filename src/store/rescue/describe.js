import { writeTyped } from '@/src/lib/numbers/write';
import { isDay } from '@/src/lib/time/days';
import { writeDayAs } from '@/src/lib/time/write';

export const NOUNS = {
  doseLogs: 'doses',
  vials: 'vials',
  protocols: 'protocols',
  wellnessEntries: 'check-ins',
  reminders: 'reminders',
  peptides: 'peptides',
  badges: 'badges',
};

function writePeriod({ table, page = '' }) {
  if (page === 'open') return ', sealed or in use';
  if (isDay(`${page}-01`)) return ` from ${writeDayAs(`${page}-01`, 'MMMM yyyy')}`;
  if (!isDay(`${page}-01-01`)) return '';
  return table === 'vials' ? `, empty or discarded, from ${page}` : ` from ${page}`;
}

/** Such as "31 doses from March 2026", for one of the losses that `salvage` finds. */
export function writeLoss(loss) {
  if (loss.table === 'settings') return 'your settings';
  if (loss.table === 'parts') return `the blend of ${writeTyped(loss.count, 'protocols')}`;
  const noun = NOUNS[loss.table];
  return `${loss.count > 0 ? writeTyped(loss.count, noun) : `some ${noun}`}${writePeriod(loss)}`;
}
