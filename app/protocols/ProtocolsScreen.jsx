import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/ListScreen';
import { useData } from '@/context/data';
import { useNow } from '@/hooks/useNow';
import { protocolsInOrder } from '@/src/lib/protocols/describe';
import { activeProtocols } from '@/src/lib/schedule/protocols';
import { ProtocolCard } from './components/ProtocolCard';

export function ProtocolsScreen({ navigation }) {
  const state = useData();
  const now = useNow();
  const { protocols } = state;
  const create = { icon: 'add', onPress: () => navigation.navigate('ProtocolEditor') };
  return (
    <ListScreen
      title="Protocols"
      action={protocols.size ? <Button label="Create protocol" kind="primary" {...create} /> : null}
      list={{
        data: protocolsInOrder(state),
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
    >
      {activeProtocols(state).length ? <PermissionNotice compact /> : null}
    </ListScreen>
  );
}
