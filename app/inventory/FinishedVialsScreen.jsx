import { CardRow } from '@/components/ui/CardRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/ListScreen';
import { useData } from '@/context/data';
import { useGrowingList } from '@/hooks/useGrowingList';
import { useNow } from '@/hooks/useNow';
import { describeEnd } from '@/src/lib/vials/describe';
import { writeVialName } from '@/src/lib/vials/names';
import { finishedVials } from '@/src/lib/vials/stock';

export function FinishedVialsScreen({ navigation }) {
  const state = useData();
  const now = useNow();
  const list = useGrowingList((count) => finishedVials(state, count));
  return (
    <ListScreen
      title="Empty or discarded"
      list={{
        ...list,
        renderItem: ({ item: vial }) => (
          <CardRow
            testID="finished-vial"
            title={state.peptides.get(vial.peptideId).name}
            detail={`${writeVialName(state, vial, now)}\n${describeEnd(vial, now)}`}
            onPress={() => navigation.navigate('Vial', { vialId: vial.id })}
          />
        ),
        ListEmptyComponent: (
          <EmptyState
            icon="flask-outline"
            title="No finished vials"
            text="A vial that you empty or discard is kept here, with its doses."
          />
        ),
      }}
    />
  );
}
