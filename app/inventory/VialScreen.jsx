import { DoseRow } from '@/components/doses/DoseRow';
import { LoggedIuNote } from '@/components/doses/LoggedIuNote';
import { screenOfRecord } from '@/components/screenOfRecord';
import { CardRow } from '@/components/ui/CardRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useData } from '@/context/data';
import { useNow } from '@/hooks/useNow';
import { writeDerived, writeTyped } from '@/src/lib/numbers/write';
import { writeMoment } from '@/src/lib/time/write';
import { vialHistory } from '@/src/lib/vials/ledger';
import { capitalise } from '@/src/lib/words';
import { VialCard } from './components/VialCard';

function HistoryEntry({ entry, vial, now }) {
  if (entry.kind === 'dose') return <DoseRow log={entry.log} vial={vial} now={now} />;
  const [icon, title] =
    entry.kind === 'correction'
      ? ['options-outline', `Corrected to ${writeTyped(entry.left, vial.unit)}`]
      : ['water-outline', `Topped up with ${writeDerived(entry.addedMl, 'mL')}`];
  return <CardRow icon={icon} title={title} detail={capitalise(writeMoment(entry.at, now))} />;
}

function VialDetail({ vial, navigation }) {
  const logs = useData((state) => state.doseLogs).where('vialId', vial.id);
  const now = useNow();
  return (
    <Screen
      title="Vial"
      list={{
        data: vialHistory(vial, logs),
        keyExtractor: (entry, index) => entry.log?.id ?? String(index),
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
