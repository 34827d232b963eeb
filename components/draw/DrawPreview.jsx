import { StyleSheet, View } from 'react-native';
import { SyringeDrawing } from '@/components/syringe/SyringeDrawing';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';
import { describeMarks } from '@/src/lib/draw/marks';
import { fits, writeDraw } from '@/src/lib/draw/syringes';
import { writeGivenDose } from '@/src/lib/draw/wording';
import { writeDerived, writeTyped } from '@/src/lib/numbers/write';
import { IuNote } from './IuNote';
import { SyringePicker } from './SyringePicker';

/**
 * A plan's draw in brief, or nothing where it has no volume. `onSyringe(id)` offers a change. The
 * marks around it are given only where the nearest is far off, so that an ordinary dose stays quiet.
 */
export function DrawPreview({ plan, onSyringe }) {
  if (!plan?.volumeMl) return null;
  const { dose, mix, syringe, volumeMl, warnings } = plan;
  const write = dose.derived ? writeTyped : writeDerived;
  return (
    <Column gap="xs">
      <Row style={styles.figures}>
        <Text
          aria-live="polite"
          testID={syringe.scale ? 'draw-units' : 'draw-volume'}
          variant="display"
          tone={fits(volumeMl, syringe) ? 'accent' : 'alarm'}
          style={styles.figure}
        >
          {writeDraw(volumeMl, syringe, write)}
        </Text>
        <View style={styles.figure}>
          <Text aria-live="polite" variant="caption" tone="muted">
            <Text testID="draw-dose" variant="strong">
              {writeGivenDose(dose)}
            </Text>
            {syringe.scale ? (
              <>
                {' · '}
                <Text testID="draw-volume" variant="caption" tone="muted">
                  {write(volumeMl, 'mL')}
                </Text>
                {onSyringe ? null : `, ${syringe.scale}`}
              </>
            ) : null}
          </Text>
          {onSyringe ? (
            <View style={styles.picker}>
              <SyringePicker value={syringe.id} onChange={onSyringe} />
            </View>
          ) : null}
        </View>
      </Row>
      <SyringeDrawing syringe={syringe} levelsMl={[volumeMl]} />
      {warnings.some(({ code }) => code === 'off-mark') ? (
        <Text testID="nearest-marks" variant="caption" tone="muted">
          {describeMarks(plan)}
        </Text>
      ) : null}
      <IuNote units={[dose.unit, mix.unit]} syringe={syringe} />
    </Column>
  );
}

const styles = StyleSheet.create({
  figures: { columnGap: space.md, rowGap: 0 },
  figure: { maxWidth: '100%' },
  // The picker's touch target is taller than its pill, and need not push the form down.
  picker: { marginVertical: -space.sm },
});
