import { useDeferredValue, useMemo, useState } from 'react';
import { LoggedIuNote } from '@/components/doses/LoggedIuNote';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/ListScreen';
import { useData } from '@/context/data';
import { useGrowingList } from '@/hooks/useGrowingList';
import { useNow } from '@/hooks/useNow';
import { byDay, findDoses, loggedPeptides, wordsOf } from '@/src/lib/history/search';
import { HistoryDay } from './components/HistoryDay';
import { HistoryFilters } from './components/HistoryFilters';

const EVERYTHING = { peptideId: null, query: '' };
const DOSES_IN_VIEW = 6;

export function HistoryScreen({ navigation }) {
  const state = useData();
  const now = useNow();
  const [filter, setFilter] = useState(EVERYTHING);
  // A search can read years of notes, which must not hold up the typing.
  const { peptideId, query } = useDeferredValue(filter);
  const words = wordsOf(query);
  const peptides = useMemo(() => loggedPeptides(state), [state]);
  const logs = useGrowingList((count) => findDoses(state.doseLogs, { peptideId, words }, count));

  const empty = peptides.length ? (
    <EmptyState
      icon="search-outline"
      title="No dose matches"
      text="The search looks in the notes of your doses."
      action={{ title: 'Show all doses', onPress: () => setFilter(EVERYTHING) }}
    />
  ) : (
    <EmptyState
      icon="time-outline"
      title="No doses yet"
      text="Every dose you log is listed here, newest first."
      action={{ title: 'Log a dose', onPress: () => navigation.navigate('Log') }}
    />
  );

  return (
    <ListScreen
      title="History"
      list={{
        ...logs,
        data: byDay(logs.data),
        initialNumToRender: byDay(logs.data.slice(0, DOSES_IN_VIEW)).length || 1,
        renderItem: ({ item }) => <HistoryDay day={item} sought={words[0]} now={now} />,
        ListEmptyComponent: empty,
      }}
    >
      {peptides.length ? (
        <HistoryFilters peptides={peptides} value={filter} onChange={setFilter} />
      ) : null}
      <LoggedIuNote logs={logs.data} />
    </ListScreen>
  );
}
