import { byTable } from '../schema';
import { BACKUP_FORMAT, BACKUP_VERSION, contents } from './format';

/** The text of a backup file. */
export function writeBackup(state, now) {
  const tables = byTable((name) => state[name].all());
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    ...contents.write({ ...tables, settings: state.settings, exportedAt: now }, now),
  });
}
