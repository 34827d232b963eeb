import { useAct, useStore } from '@/context/data';
import { useDialogs } from '@/context/dialogs';
import { useToast } from '@/context/toast';
import { dayOf } from '@/src/lib/time/days';
import { signOut } from '@/src/services/community/account';
import { pickFile, shareJson } from '@/src/services/files';
import { deleteAllData, restoreBackup } from '@/src/store/actions/all-data';
import { describeBackup } from '@/src/store/backup/describe';
import { readBackupFile } from '@/src/store/backup/read';
import { writeBackup } from '@/src/store/backup/write';

export function useDataActions() {
  const store = useStore();
  const act = useAct();
  const toast = useToast();
  const { confirm, inform } = useDialogs();

  async function exportData() {
    const now = Date.now();
    try {
      await shareJson(`peptide-tracker-${dayOf(now)}.json`, writeBackup(store.getState(), now));
    } catch (error) {
      inform({ title: 'Not exported', message: error.message });
    }
  }

  async function chooseBackup() {
    try {
      const file = await pickFile();
      return file && (await readBackupFile(file));
    } catch (error) {
      inform({
        title: 'This file cannot be used',
        message: `${error.message} Nothing was changed.`,
      });
      return null;
    }
  }

  async function restoreData() {
    const backup = await chooseBackup();
    if (!backup) return;
    const agreed = await confirm({
      title: 'Restore this backup?',
      message: `${describeBackup(backup)} It replaces everything on this device.`,
      action: 'Replace my data',
      destructive: true,
    });
    if (agreed && (await act(restoreBackup, backup)).ok) toast({ text: 'Restored' });
  }

  async function deleteData() {
    const agreed = await confirm({
      title: 'Delete all local data?',
      message:
        'Every dose, vial, protocol, check-in and setting on this device is erased, and reminders stop. This cannot be undone.',
      action: 'Delete everything',
      destructive: true,
    });
    if (agreed && (await act(deleteAllData)).ok) await signOut();
  }

  return { exportData, restoreData, deleteData };
}
