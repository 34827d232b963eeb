import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useData } from '@/context/data';
import { useNow } from '@/hooks/useNow';
import { ProtocolCard } from './components/ProtocolCard';

const ORDER = ['active', 'paused', 'ended'];

export function ProtocolsScreen({ navigation }) {
  const state = useData();
  const now = useNow();
  const { protocols } = state;
  const create = { icon: 'add', onPress: () => navigation.navigate('ProtocolEditor') };
  return (
    <Screen
      title="Protocols"
      action={protocols.size ? <Button label="Create protocol" kind="primary" {...create} /> : null}
      list={{
        data: ORDER.flatMap((status) => protocols.where('status', status)),
        renderItem: ({ item }) => <ProtocolCard protocol={item} state={state} now={now} />,
        ListEmptyComponent: (
          <EmptyState
            icon="repeat"
            title="No protocols yet"
            text="Set up a schedule once, then log each dose with one tap."
            action={{ title: 'Create protocol', ...create }}
          />
        ),
      }}
    />
  );
}
