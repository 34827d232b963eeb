import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/layout';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { writeStock } from '@/src/lib/today/describe';

/** How long a peptide's `supply` lasts, in words and as a bar. */
export function StockLine({ title, supply, now }) {
  const { peptide, mustReorder, share, tone } = supply;
  return (
    <Column gap="sm" testID="stock-line">
      <Row spread baseline>
        <Text variant="strong" style={styles.words}>
          {title}
        </Text>
        <Text variant="caption" tone={mustReorder ? 'caution' : 'muted'} style={styles.words}>
          {mustReorder ? (
            <Text variant="captionStrong" tone="caution">
              {'Reorder · '}
            </Text>
          ) : null}
          {writeStock(supply, now)}
        </Text>
      </Row>
      <Meter label={`Stock of ${peptide.name}`} share={share} tone={tone} />
    </Column>
  );
}

const styles = StyleSheet.create({
  words: { maxWidth: '100%' },
});
