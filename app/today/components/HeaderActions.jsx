import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { MenuButton } from '@/components/ui/MenuButton';
import { Pill } from '@/components/ui/Pill';
import { Tappable } from '@/components/ui/Tappable';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { useData } from '@/context/data';
import { writeTyped } from '@/src/lib/numbers/write';
import { currentStreak } from '@/src/lib/progress/streaks';

const MENU = [
  ['Calendar', 'calendar-outline', 'Calendar'],
  ['Check-in', 'heart-outline', 'CheckIn'],
  ['Achievements', 'trophy-outline', 'Achievements'],
  ['Library', 'book-outline', 'Library'],
  ['Community', 'people-outline', 'Community'],
  ['Settings', 'settings-outline', 'Settings'],
];

export const Menu = memo(function Menu() {
  const navigation = useNavigation();
  const actions = MENU.map(([title, icon, route]) => ({
    title,
    icon,
    onPress: () => navigation.navigate(route),
  }));
  return <MenuButton round title="Menu" label="Menu" actions={actions} />;
});

export const Streak = memo(function Streak() {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const days = useData((state) => (state.reminders.size ? currentStreak(state) : null));
  if (days === null) return null;
  const label = `${writeTyped(days)}-day streak`;
  const text = isNarrow ? writeTyped(days) : label;
  return (
    <Tappable aria-label={label} onPress={() => navigation.navigate('Achievements')}>
      <Pill icon="flame" text={text} />
    </Tappable>
  );
});
