import { StyleSheet } from 'react-native';
import { space } from '@/constants/tokens';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useUnfolded } from './useUnfolded';

/** A card that opens on request. `forceOpen` holds it open, as when an error is inside. */
export function Disclosure({ title, summary, forceOpen, children }) {
  const [opened, toggle] = useUnfolded(forceOpen);
  return (
    <Card style={styles.card}>
      <Tappable aria-expanded={opened} style={styles.header} onPress={toggle}>
        <Text variant="strong" grow>
          {title}
          {summary ? (
            <Text variant="caption" tone="muted" style={styles.summary}>{`  ${summary}`}</Text>
          ) : null}
        </Text>
        <Icon name={opened ? 'chevron-up' : 'chevron-down'} />
      </Tappable>
      {opened ? <Column style={styles.body}>{children}</Column> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  summary: { fontWeight: '400' },
  body: { padding: space.lg, paddingTop: 0 },
});
