import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useData, useStore } from '@/context/data';
import { useExportBackup } from '@/components/backup/useExportBackup';
import { EXPORT_AS_IT_IS, useExportAsItIs } from '@/hooks/useExportAsItIs';
import { useNow } from '@/hooks/useNow';
import { describeLastExport } from '@/src/lib/backup/last-export';
import { useDataActions } from '../useDataActions';

export function DataCard() {
  const state = useData();
  const store = useStore();
  const exportAsItIs = useExportAsItIs();
  const now = useNow();
  const exportBackup = useExportBackup();
  const { restoreData, deleteData } = useDataActions();

  return (
    <Card title="Your data">
      <Text tone="muted">
        Your records are only on this device, and a phone’s backups leave them out. Export a copy to
        keep them safe or to move to a new phone. Anyone with the file can read it.
      </Text>
      <ListRow icon="time-outline" title="Last export" detail={describeLastExport(state, now)} />
      <Button
        title="Export to JSON"
        icon="download-outline"
        kind="primary"
        onPress={exportBackup}
      />
      <Button title="Restore from JSON" icon="folder-open-outline" onPress={restoreData} />
      {store.hasSetAside() ? (
        <>
          <Text tone="muted">Some damaged data was set aside. Only this export includes it.</Text>
          <Button title={EXPORT_AS_IT_IS} icon="medkit-outline" onPress={exportAsItIs} />
        </>
      ) : null}
      <Button
        title="Delete all local data"
        icon="trash-outline"
        kind="danger"
        onPress={deleteData}
      />
    </Card>
  );
}
