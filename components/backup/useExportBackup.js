import { useStore } from '@/context/data';
import { useDialogs } from '@/context/dialogs';
import { EXPORT_AS_IT_IS, useExportAsItIs } from '@/hooks/useExportAsItIs';
import { dayOf } from '@/src/lib/time/days';
import { saveFile } from '@/src/services/files';
import { updateSettings } from '@/src/store/actions/settings';
import { writeBackup } from '@/src/store/backup/write';
import { FailedSave, UnreadableData } from '@/src/store/errors';

/** Gives a function that exports a backup file and notes when it did. */
export function useExportBackup() {
  const store = useStore();
  const { confirm, inform } = useDialogs();
  const exportAsItIs = useExportAsItIs();

  return async () => {
    const now = Date.now();
    try {
      await saveFile(`${dayOf(now)}.json`, writeBackup(store.getState(), now));
      await store.run(updateSettings, { lastExportedAt: now });
    } catch (error) {
      // The file is out even where full storage could not note it.
      if (error instanceof FailedSave) return;
      const failure = { title: 'Not exported', message: error.message };
      if (!(error instanceof UnreadableData)) inform(failure);
      else if (await confirm({ ...failure, action: EXPORT_AS_IT_IS })) await exportAsItIs();
    }
  };
}
