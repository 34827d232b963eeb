import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { radius, space } from '@/constants/tokens';
import { themedStyles } from '@/context/palette';

const SHORTCUTS = [
  ['Log a dose', 'add-circle-outline', 'Log'],
  ['Calculators', 'calculator-outline', 'Calculators', { kind: 'reconstitution' }],
  ['History', 'time-outline', 'History'],
  ['Body map', 'body-outline', 'BodyMap'],
];

export const Shortcuts = memo(function Shortcuts() {
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  return (
    <Row>
      {SHORTCUTS.map(([title, icon, route, params]) => (
        <Tappable
          key={route}
          aria-label={title}
          style={[styles.shortcut, isNarrow ? styles.half : styles.quarter]}
          onPress={() => navigation.navigate(route, params)}
        >
          <Icon name={icon} tone="accent" />
          <Text variant="captionStrong" centred style={styles.title}>
            {title}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
});

const useStyles = themedStyles((palette) => ({
  shortcut: {
    alignItems: 'center',
    flexGrow: 1,
    gap: space.xs + 2,
    paddingVertical: space.md - 1,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  quarter: { flexBasis: 0 },
  half: { flexDirection: 'row', minWidth: '45%', paddingHorizontal: space.sm },
  title: { flexShrink: 1 },
}));
