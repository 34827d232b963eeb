import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';
import { blendLines } from '@/src/lib/calculators/facts';

export function Facts({ facts }) {
  return (
    <Row style={styles.facts}>
      {facts.map(({ id, figure, caption }) => (
        <View key={id} accessible style={styles.fact}>
          <Text testID={id} variant="strong">
            {figure}
          </Text>
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        </View>
      ))}
    </Row>
  );
}

export function BlendDelivery({ plan }) {
  if (!plan.mix.parts?.length) return null;
  return (
    <Column gap="xs" testID="blend-delivery">
      <Text variant="captionStrong" tone="muted">
        This draw delivers
      </Text>
      {blendLines(plan).map(({ name, figure }, index) => (
        <Row key={index} spread>
          <Text grow>{name}</Text>
          <Text variant="strong">{figure}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  facts: { alignItems: 'flex-start', columnGap: space.xl },
  fact: { maxWidth: '100%' },
});
