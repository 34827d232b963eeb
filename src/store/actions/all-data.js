import { withRemindersRebuilt } from '../rescue/reminders';
import { buildState, emptyState } from '../state';
import { Table } from '../table';

/** Replaces everything with what `readBackup` gave. The notice stays accepted. */
export function restoreBackup(state, backup, now) {
  const settings = {
    ...backup.settings,
    disclaimerAcceptedAt:
      backup.settings?.disclaimerAcceptedAt ?? state.settings.disclaimerAcceptedAt,
    lastExportedAt: backup.exportedAt,
  };
  const tableFor = (name, schema) => new Table(schema).change({ add: backup[name] });
  return withRemindersRebuilt(buildState(settings, tableFor), backup.losses, now);
}

export const deleteAllData = () => emptyState();
