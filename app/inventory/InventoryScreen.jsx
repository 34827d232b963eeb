import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/ListScreen';
import { OpenRow } from '@/components/ui/OpenRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useData } from '@/context/data';
import { useNow } from '@/hooks/useNow';
import { writeTyped } from '@/src/lib/numbers/write';
import { countFinishedVials } from '@/src/lib/vials/stock';
import { supplies } from '@/src/lib/vials/supply';
import { SupplyCard } from './components/SupplyCard';

const CARDS_ON_SCREEN = 3;

export function InventoryScreen({ navigation }) {
  const state = useData();
  const now = useNow();
  const stocked = supplies(state, now).filter(({ held, isScheduled }) => held[0] || isScheduled);
  const finished = countFinishedVials(state);
  const add = { title: 'Add vial', icon: 'add', onPress: () => navigation.navigate('VialForm') };

  const rows = (
    <RowGroup>
      {stocked.length ? (
        <OpenRow
          title="What do I need until…"
          detail="For an order or a trip"
          onPress={() => navigation.navigate('Needs')}
        />
      ) : null}
      {finished ? (
        <OpenRow
          title={`Empty or discarded (${writeTyped(finished)})`}
          onPress={() => navigation.navigate('FinishedVials')}
        />
      ) : null}
    </RowGroup>
  );

  return (
    <ListScreen
      title="Inventory"
      action={stocked.length ? <Button kind="primary" {...add} /> : null}
      list={{
        data: stocked,
        keyExtractor: ({ peptide }) => peptide.id,
        initialNumToRender: CARDS_ON_SCREEN,
        maxToRenderPerBatch: 2,
        renderItem: ({ item }) => <SupplyCard state={state} supply={item} now={now} />,
        ListEmptyComponent: (
          <EmptyState
            icon="flask-outline"
            title="No vials in stock"
            text="Add a vial, and each dose you log comes off it."
            action={add}
          />
        ),
        ListFooterComponent: stocked.length || finished ? rows : null,
      }}
    />
  );
}
