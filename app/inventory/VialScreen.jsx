import { LoggedIuNote } from '@/components/doses/LoggedIuNote';
import { screenOfRecord } from '@/components/screenOfRecord';
import { Card } from '@/components/ui/Card';
import { ListScreen } from '@/components/ui/ListScreen';
import { Text } from '@/components/ui/Text';
import { useData } from '@/context/data';
import { useNow } from '@/hooks/useNow';
import { vialDetails } from '@/src/lib/vials/describe';
import { vialHistory } from '@/src/lib/vials/events';
import { groupOf } from '@/src/lib/vials/groups';
import { drawsFrom } from '@/src/lib/vials/ledger';
import { vialAsOf } from '@/src/lib/vials/mix';
import { FactList } from './components/FactList';
import { HistoryEntry } from './components/HistoryEntry';
import { SealedBlock, VialBlock } from './components/VialBlock';

const keyOf = ({ draw, event }) => draw?.id ?? String(event.order);

function VialDetail({ vial, navigation }) {
  const state = useData();
  const now = useNow();
  const draws = drawsFrom(state, vial.id);
  const details = vialDetails(vial, now);
  const shared = { state, now, onDeleted: navigation.goBack };
  return (
    <ListScreen
      title="Vial"
      list={{
        data: vialHistory(vialAsOf(state, vial, now), draws),
        keyExtractor: keyOf,
        renderItem: ({ item }) => <HistoryEntry entry={item} vial={vial} now={now} />,
        ListEmptyComponent: <Text tone="muted">Doses taken from this vial will appear here.</Text>,
      }}
    >
      <Card title={state.peptides.get(vial.peptideId).name}>
        {vial.state === 'on_hand' ? (
          <SealedBlock {...shared} group={groupOf(state, vial)} />
        ) : (
          <VialBlock {...shared} vial={vial} />
        )}
      </Card>
      {details.length ? (
        <Card>
          <FactList facts={details} />
        </Card>
      ) : null}
      <Text variant="heading" level={2}>
        History
      </Text>
      <LoggedIuNote logs={draws.map(({ log }) => log)} />
    </ListScreen>
  );
}

export const VialScreen = screenOfRecord('vial', 'vials', VialDetail);
