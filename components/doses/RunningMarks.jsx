import { StyleSheet } from 'react-native';
import { IuNote } from '@/components/draw/IuNote';
import { NearestMarks } from '@/components/draw/NearestMarks';
import { SyringeDrawing } from '@/components/syringe/SyringeDrawing';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { fits, nameScale } from '@/src/lib/draw/syringes';
import { writeDerived } from '@/src/lib/numbers/write';
import { writeLevels } from '@/src/lib/doses/describe';

// A draw a little off a mark is an everyday dose, and two boxes each time would go unread.
const isFarFromMarks = ({ warnings }) => warnings.some(({ code }) => code === 'off-mark');

/** The marks to pull to, large, and the syringe drawn to them. */
export function RunningMarks({ review: { levelsMl, syringe, plans } }) {
  if (!levelsMl.length) return null;
  const totalMl = levelsMl.at(-1);
  const scale = `on ${nameScale(syringe)}`;
  return (
    <>
      <Row baseline>
        <Text
          testID="draw-levels"
          variant="display"
          tone={fits(totalMl, syringe) ? 'accent' : 'alarm'}
          style={styles.figure}
        >
          {writeLevels(levelsMl, syringe)}
        </Text>
        <Text variant="caption" tone="muted" style={styles.figure}>
          {syringe.scale ? `${writeDerived(totalMl, 'mL')} ${scale}` : scale}
        </Text>
      </Row>
      <SyringeDrawing syringe={syringe} levelsMl={levelsMl} />
      {plans.filter(isFarFromMarks).map((plan, index) => (
        <NearestMarks key={index} plan={plan} />
      ))}
      <IuNote units={plans.flatMap(({ dose, mix }) => [dose.unit, mix.unit])} syringe={syringe} />
    </>
  );
}

const styles = StyleSheet.create({
  figure: { maxWidth: '100%' },
});
