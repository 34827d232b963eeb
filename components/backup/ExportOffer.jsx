import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { useAct, useData } from '@/context/data';
import { useNow } from '@/hooks/useNow';
import { isExportDue } from '@/src/lib/backup/last-export';
import { dismissExportOffer } from '@/src/store/actions/settings';
import { useExportBackup } from './useExportBackup';

/** Offers an export once doses have gone 30 days without one. */
export function ExportOffer() {
  const state = useData();
  const now = useNow();
  const act = useAct();
  const exportBackup = useExportBackup();
  if (!isExportDue(state, now)) return null;

  return (
    <Card testID="export-offer">
      <ListRow
        icon="download-outline"
        title="Keep a copy of your records"
        detail="Over a month of doses is only on this device."
      />
      <Row>
        <Button title="Export a copy" grow onPress={exportBackup} />
        <Button title="Later" label="Export later" grow onPress={() => act(dismissExportOffer)} />
      </Row>
    </Card>
  );
}
