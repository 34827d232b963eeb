import { byTable } from '../schema';
import { BACKUP_FORMAT, BACKUP_VERSION, contents } from './format';

/** The text of a backup file. */
export function writeBackup(state, now) {
  // Each record is converted as it is written, so that years of them are never held twice.
  const tables = byTable((name, { file }) =>
    state[name].all().map((record) => ({ toJSON: () => file.write(record, now) })),
  );
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    ...contents.write({ settings: state.settings, exportedAt: now }, now),
    ...tables,
  });
}
