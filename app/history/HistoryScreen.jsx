import { DoseRow } from '@/components/doses/DoseRow';
import { LoggedIuNote } from '@/components/doses/LoggedIuNote';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useData } from '@/context/data';
import { useGrowingList } from '@/hooks/useGrowingList';
import { useNow } from '@/hooks/useNow';

export function HistoryScreen({ navigation }) {
  const doseLogs = useData((state) => state.doseLogs);
  const now = useNow();
  const logs = useGrowingList((count) => doseLogs.newest(count));
  return (
    <Screen
      title="History"
      list={{
        ...logs,
        renderItem: ({ item }) => <DoseRow log={item} now={now} />,
        ListEmptyComponent: (
          <EmptyState
            icon="time-outline"
            title="No doses yet"
            text="Every dose you log is listed here, newest first."
            action={{ title: 'Log a dose', onPress: () => navigation.navigate('Log') }}
          />
        ),
      }}
    >
      <LoggedIuNote logs={logs.data} />
    </Screen>
  );
}
