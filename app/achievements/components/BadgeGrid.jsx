import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/tokens';
import { themedStyles } from '@/context/palette';

function Badge({ code, name, goal, icon, earnedAt, progress, target, share }) {
  const styles = useStyles();
  const tone = earnedAt ? 'good' : 'muted';
  return (
    <Card testID={`badge-${code}`} style={styles.badge}>
      <View style={[styles.medal, earnedAt && styles.earned]}>
        <Icon name={earnedAt ? icon : 'lock-closed-outline'} tone={tone} size={26} />
      </View>
      <Column gap="xs" style={styles.words}>
        <Text variant="strong" centred>
          {name}
        </Text>
        <Text variant="caption" tone="muted" centred>
          {goal}
        </Text>
      </Column>
      {earnedAt ? null : <Meter label={name} share={share} />}
      <Text variant="captionStrong" tone={tone} centred>
        {earnedAt ? 'Earned' : `${progress} of ${target}`}
      </Text>
    </Card>
  );
}

export function BadgeGrid({ badges }) {
  const styles = useStyles();
  return (
    <Row style={styles.grid}>
      {badges.map((badge) => (
        <Badge key={badge.code} {...badge} />
      ))}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  grid: { alignItems: 'stretch' },
  badge: { flexBasis: '45%', flexGrow: 1, gap: space.sm, padding: space.md },
  words: { flexGrow: 1 },
  medal: {
    alignSelf: 'center',
    padding: space.md,
    borderRadius: radius.pill,
    backgroundColor: palette.ground,
  },
  earned: { backgroundColor: palette.goodWash },
}));
