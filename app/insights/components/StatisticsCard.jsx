import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { statisticsOf } from '@/src/lib/insights/statistics';

export function StatisticsCard({ title, period, weightUnit }) {
  return (
    <Card title={title}>
      <Row>
        {statisticsOf(period, weightUnit).map(([label, text]) => (
          <View key={label} accessible style={styles.figure}>
            <Text variant="caption" tone="muted">
              {label}
            </Text>
            <Text variant="heading">{text}</Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { flexBasis: '45%', flexGrow: 1 } });
