import { buildState, emptyState } from '../state';
import { Table } from '../table';

/** Replaces everything with what `readBackup` gave. The notice stays accepted. */
export function restoreBackup(state, backup) {
  const { disclaimerAcceptedAt } = state.settings;
  return buildState({ disclaimerAcceptedAt, ...backup.settings }, (name, schema) =>
    new Table(schema).change({ add: backup[name] }),
  );
}

export const deleteAllData = () => emptyState();
