import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/tokens';
import { themedStyles } from '@/context/palette';

const SHORTCUTS = [
  ['Calculators', 'calculator-outline', 'Calculators', { kind: 'reconstitution' }],
  ['Log a dose', 'add-circle-outline', 'Log'],
  ['Body map', 'body-outline', 'BodyMap'],
  ['Calendar', 'calendar-outline', 'Calendar'],
  ['Achievements', 'trophy-outline', 'Achievements'],
  ['History', 'time-outline', 'History'],
  ['Check-in', 'heart-outline', 'CheckIn'],
  ['Library', 'book-outline', 'Library'],
  ['Community', 'people-outline', 'Community'],
  ['Settings', 'settings-outline', 'Settings'],
];

export const Shortcuts = memo(function Shortcuts() {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Row>
      {SHORTCUTS.map(([title, icon, route, params]) => (
        <Tappable
          key={route}
          aria-label={title}
          style={styles.shortcut}
          onPress={() => navigation.navigate(route, params)}
        >
          <Icon name={icon} tone="accent" />
          <Text variant="strong" grow numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
            {title}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
});

const useStyles = themedStyles((palette) => ({
  shortcut: {
    flexDirection: 'row',
    alignItems: 'center',
    flexBasis: '45%',
    flexGrow: 1,
    gap: space.sm - 2,
    minHeight: 48,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  title: { fontSize: 14 },
}));
