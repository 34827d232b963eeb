import { useAct } from '@/context/data';
import { useDialogs } from '@/context/dialogs';
import { useToast } from '@/context/toast';
import { useChooseFile } from '@/hooks/useChooseFile';
import { signOut } from '@/src/services/community/account';
import { discardExports } from '@/src/services/files';
import { deleteAllData, restoreBackup } from '@/src/store/actions/all-data';
import { describeBackup } from '@/src/store/backup/describe';
import { readBackupFile } from '@/src/store/backup/read';

export function useDataActions() {
  const act = useAct();
  const toast = useToast();
  const { confirm } = useDialogs();
  const chooseBackup = useChooseFile(readBackupFile);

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
        'Every dose, vial, protocol, check-in and setting on this device is erased, reminders stop, and you are signed out of the community. This cannot be undone.',
      action: 'Delete everything',
      destructive: true,
    });
    if (!agreed || !(await act(deleteAllData)).ok) return;
    await signOut();
    discardExports();
  }

  return { restoreData, deleteData };
}
