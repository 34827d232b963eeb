import { REFERENCES, TABLES } from '../schema';
import { BACKUP_FORMAT, BACKUP_VERSION, contents } from './format';

/** The text of a backup file. */
export function writeBackup(state, now) {
  const tables = Object.fromEntries(Object.keys(TABLES).map((name) => [name, state[name].all()]));

  // An undo can bring back a record whose protocol has gone, and a restore would refuse that link.
  for (const [table, column, target] of REFERENCES) {
    const ids = new Set(tables[target].map(({ id }) => id));
    tables[table] = tables[table].map((row) =>
      ids.has(row[column]) ? row : { ...row, [column]: null },
    );
  }

  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    ...contents.write({ ...tables, settings: state.settings, exportedAt: now }),
  });
}
