import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { useData } from '@/context/data';
import { useGrowingList } from '@/hooks/useGrowingList';
import { useNow } from '@/hooks/useNow';
import { writeDerived, writeTyped } from '@/src/lib/numbers/write';
import { countFinishedVials, finishedVials, openVials, stockTotals } from '@/src/lib/vials/stock';
import { VialCard } from './components/VialCard';

const CARDS_ON_SCREEN = 3;

function Totals({ totals }) {
  return totals.length ? (
    <Card testID="stock-totals">
      {totals.map(({ peptide, unit, amount, count }) => (
        <Row key={`${peptide.id} ${unit}`} spread baseline>
          <Text grow>{peptide.name}</Text>
          <Text variant="strong">
            {`${writeDerived(amount, unit)} in ${writeTyped(count, 'vials')}`}
          </Text>
        </Row>
      ))}
    </Card>
  ) : null;
}

export function InventoryScreen({ navigation }) {
  const state = useData();
  const now = useNow();
  const [shelf, setShelf] = useState('open');
  const finished = countFinishedVials(state);
  const finishedList = useGrowingList((count) => finishedVials(state, count), CARDS_ON_SCREEN);
  const shown = shelf === 'finished' && finished ? finishedList : { data: openVials(state) };
  const add = { title: 'Add vial', icon: 'add', onPress: () => navigation.navigate('VialForm') };

  return (
    <Screen
      title="Inventory"
      action={shown.data.length ? <Button kind="primary" {...add} /> : null}
      list={{
        ...shown,
        initialNumToRender: CARDS_ON_SCREEN,
        maxToRenderPerBatch: 2,
        renderItem: ({ item }) => (
          <VialCard
            vial={item}
            now={now}
            onHistory={() => navigation.navigate('Vial', { vialId: item.id })}
          />
        ),
        ListEmptyComponent: (
          <EmptyState
            icon="flask-outline"
            title="No vials in stock"
            text="Add a vial, and each dose you log comes off it."
            action={add}
          />
        ),
      }}
    >
      <Totals totals={stockTotals(state)} />
      {finished ? (
        <Segmented
          label="Vials shown"
          options={[
            { value: 'open', label: 'In stock' },
            { value: 'finished', label: `Empty or discarded (${writeTyped(finished)})` },
          ]}
          value={shelf}
          onChange={setShelf}
        />
      ) : null}
    </Screen>
  );
}
