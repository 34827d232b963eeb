import { StyleSheet } from 'react-native';
import { SyringePicker } from '@/components/draw/SyringePicker';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';
import { describeWait } from '@/src/lib/calculators/describe';
import { useSyringe } from '../syringe-context';

/** The card that an answer appears in, headed by the choice of syringe. */
export function ResultFrame({ title, onSyringe, children }) {
  const { syringe } = useSyringe();
  return (
    <Card style={styles.card}>
      <Row spread style={styles.header}>
        <Text tone="muted" level={2}>
          {title}
        </Text>
        <SyringePicker value={syringe.id} onChange={onSyringe} />
      </Row>
      {children}
    </Card>
  );
}

/** Says what an answer is still waiting for, if anything. */
export function Waiting({ answer }) {
  const text = describeWait(answer);
  return text ? <Text tone="muted">{text}</Text> : null;
}

const styles = StyleSheet.create({
  card: { paddingTop: space.sm },
  header: { marginBottom: -space.md, rowGap: 0 },
});
