import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { ListScreen } from '@/components/ui/ListScreen';
import { MenuButton } from '@/components/ui/MenuButton';
import { space } from '@/constants/tokens';
import { useAct, useData } from '@/context/data';
import { useGrowingList } from '@/hooks/useGrowingList';
import { useNow } from '@/hooks/useNow';
import { writeNearDay } from '@/src/lib/time/write';
import { describeEntry } from '@/src/lib/wellness/describe';
import { capitalise } from '@/src/lib/words';
import { deleteCheckIn } from '@/src/store/actions/wellness-dates';
import { MoveSheet } from './components/MoveSheet';

function CheckInRow({ entry, now, onOpen, onMove }) {
  const act = useAct();
  const weightUnit = useData((state) => state.settings.weightUnit);
  const title = capitalise(writeNearDay(entry.date, now));
  const remove = () => act(deleteCheckIn, { id: entry.id }, { done: 'Check-in deleted' });
  return (
    <Card style={styles.card}>
      <ListRow
        title={title}
        detail={describeEntry(entry, weightUnit)}
        style={styles.words}
        onPress={onOpen}
      />
      <MenuButton
        title={title}
        actions={[
          { title: 'Open', icon: 'create-outline', onPress: onOpen },
          { title: 'Move to another date', icon: 'calendar-outline', onPress: onMove },
          { title: 'Delete', icon: 'trash-outline', tone: 'alarm', onPress: remove },
        ]}
      />
    </Card>
  );
}

export function CheckInsScreen({ navigation }) {
  const entries = useData((state) => state.wellnessEntries);
  const now = useNow();
  const [moving, setMoving] = useState(null);
  return (
    <>
      <ListScreen
        title="Check-ins"
        list={{
          ...useGrowingList((count) => entries.newest(count)),
          renderItem: ({ item }) => (
            <CheckInRow
              entry={item}
              now={now}
              onOpen={() => navigation.navigate('CheckIn', { entryId: item.id })}
              onMove={() => setMoving(item)}
            />
          ),
          ListEmptyComponent: (
            <EmptyState
              icon="heart-outline"
              title="No check-ins yet"
              text="Your weight, sleep, mood and symptoms are listed here, newest first."
              action={{ title: 'Check in', onPress: () => navigation.navigate('CheckIn') }}
            />
          ),
        }}
      />
      {moving ? <MoveSheet entry={moving} now={now} onClose={() => setMoving(null)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  words: { flex: 1 },
});
