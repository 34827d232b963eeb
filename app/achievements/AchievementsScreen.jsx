import { Card } from '@/components/ui/Card';
import { CardRow } from '@/components/ui/CardRow';
import { ListRow } from '@/components/ui/ListRow';
import { ListScreen } from '@/components/ui/ListScreen';
import { Text } from '@/components/ui/Text';
import { useData } from '@/context/data';
import { useNow } from '@/hooks/useNow';
import { writeTyped } from '@/src/lib/numbers/write';
import { badgeProgress } from '@/src/lib/progress/badges';
import { streaks } from '@/src/lib/progress/streaks';
import { writeFullDay } from '@/src/lib/time/write';
import { BadgeGrid } from './components/BadgeGrid';

export function AchievementsScreen() {
  const state = useData();
  const { current, best, runs } = streaks(state);
  return (
    <ListScreen
      title="Achievements"
      list={{
        // Nothing in it can take the focus, so a keyboard scrolls it by focusing the list.
        tabIndex: 0,
        data: runs,
        keyExtractor: (run) => run.from,
        renderItem: ({ item }) => (
          <CardRow
            icon="flame-outline"
            title={writeTyped(item.days, 'days')}
            detail={`${writeFullDay(item.from)} to ${writeFullDay(item.to)}`}
          />
        ),
        ListEmptyComponent: (
          <Text tone="muted">A day counts once each of its reminders is done or skipped.</Text>
        ),
      }}
    >
      <Card>
        <ListRow
          icon="flame"
          title={`Current streak: ${writeTyped(current, 'days')}`}
          detail={`Best: ${writeTyped(best, 'days')}`}
        />
      </Card>
      <Text variant="heading" level={2}>
        Badges
      </Text>
      <BadgeGrid badges={badgeProgress(state, useNow())} />
      <Text variant="heading" level={2}>
        Streak history
      </Text>
    </ListScreen>
  );
}
