import { buildState, emptyState } from '../state';
import { Table } from '../table';

/** Replaces everything with what `readBackup` gave. The notice stays accepted. */
export function restoreBackup(state, backup) {
  const disclaimerAcceptedAt =
    backup.settings?.disclaimerAcceptedAt ?? state.settings.disclaimerAcceptedAt;
  return buildState(
    { ...backup.settings, disclaimerAcceptedAt, lastExportedAt: backup.exportedAt },
    (name, schema) => new Table(schema).change({ add: backup[name] }),
  );
}

export const deleteAllData = () => emptyState();
