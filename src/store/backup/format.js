import { record } from '../records/declare';
import { instant, list, optional } from '../records/kinds';
import { byTable, SETTINGS } from '../schema';

export const BACKUP_FORMAT = 'peptide-usage-tracker';
export const BACKUP_VERSION = 1;

/** All that a backup file holds. */
export const contents = record({
  exportedAt: optional(instant),
  ...byTable((name, { file }) => list(file)),
  settings: optional(SETTINGS.file),
});
