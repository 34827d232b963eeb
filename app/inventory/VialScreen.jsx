import { LoggedIuNote } from '@/components/doses/LoggedIuNote';
import { screenOfRecord } from '@/components/screenOfRecord';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useData } from '@/context/data';
import { useNow } from '@/hooks/useNow';
import { vialHistory } from '@/src/lib/vials/events';
import { drawsOf } from '@/src/lib/vials/ledger';
import { HistoryEntry } from './components/HistoryEntry';
import { VialCard } from './components/VialCard';

function VialDetail({ vial, navigation }) {
  const logs = useData((state) => state.doseLogs).where('vialId', vial.id);
  const now = useNow();
  return (
    <Screen
      title="Vial"
      list={{
        data: vialHistory(vial, logs.flatMap(drawsOf)),
        keyExtractor: (entry, index) => entry.draw?.id ?? String(index),
        renderItem: ({ item }) => <HistoryEntry entry={item} vial={vial} now={now} />,
        ListEmptyComponent: <Text tone="muted">Doses taken from this vial will appear here.</Text>,
      }}
    >
      <VialCard vial={vial} now={now} onDelete={navigation.goBack} />
      <Text variant="heading" level={2}>
        History
      </Text>
      <LoggedIuNote logs={logs} />
    </Screen>
  );
}

export const VialScreen = screenOfRecord('vial', 'vials', VialDetail);
