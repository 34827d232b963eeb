import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/layout';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { writeStock } from '@/src/lib/today/describe';
import { shareLeft } from '@/src/lib/vials/stock';

/** How long a peptide's `supply` lasts. The bar shows that too, or how full a `vial` is if given. */
export function StockLine({ title, supply, vial, now }) {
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
      <Meter
        label={`${vial ? 'Open vial' : 'Stock'} of ${peptide.name}`}
        share={vial ? shareLeft(vial) : share}
        tone={tone}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  words: { maxWidth: '100%' },
});
