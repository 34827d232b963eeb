import { StyleSheet } from 'react-native';
import { SyringePicker } from '@/components/draw/SyringePicker';
import { Doubt } from '@/components/labels/Doubt';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';
import { useStableCallback } from '@/hooks/useStableCallback';
import { describeWait } from '@/src/lib/calculators/describe';
import { useSyringe } from '../syringe-context';

/** The card that an answer appears in, headed by the choice of syringe, which is kept for a vial. */
export function ResultFrame({ title, vialId, children }) {
  const { syringe, chooseSyringe } = useSyringe();
  const onSyringe = useStableCallback((syringeId) => chooseSyringe(syringeId, vialId));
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

/** Says what an answer is still waiting for, if anything. A doubt's answer goes to `change`. */
export function Waiting({ answer, change }) {
  if (answer.doubt) return <Doubt doubt={answer.doubt} onChange={change} />;
  const text = describeWait(answer);
  return text ? <Text tone="muted">{text}</Text> : null;
}

const styles = StyleSheet.create({
  card: { paddingTop: space.sm },
  header: { marginBottom: -space.md, rowGap: 0 },
});
