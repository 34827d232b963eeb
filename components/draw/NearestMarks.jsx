import { useWindowDimensions } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/tokens';
import { themedStyles } from '@/context/palette';
import { writeDraw } from '@/src/lib/draw/syringes';
import { writeError } from '@/src/lib/draw/wording';
import { writeDerived } from '@/src/lib/numbers/write';

const MARK_WIDTH = 110;

/** Names a syringe on which the draw is exact. With `onSyringe(id)`, it offers to switch. */
export function ExactSyringe({ syringe, onSyringe }) {
  const styles = useStyles();
  if (!syringe) return null;
  return (
    <Row>
      <Text variant="caption" tone="muted" grow style={styles.exact}>
        Exact on the {syringe.name} syringe.
      </Text>
      {onSyringe ? (
        <Button
          title="Switch"
          label={`Switch to the ${syringe.name} syringe`}
          kind="quiet"
          onPress={() => onSyringe(syringe.id)}
        />
      ) : null}
    </Row>
  );
}

/** For a draw between two marks: both of them, and the dose that each would give. */
export function NearestMarks({ plan, onSyringe }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { marks, syringe, dose, exactOn } = plan;
  if (!marks.length) return null;
  return (
    <Column gap="xs" testID="nearest-marks">
      <Row style={styles.marks}>
        {marks.map((mark, index) => (
          <Column key={index} style={[styles.mark, { flexBasis: MARK_WIDTH * fontScale }]}>
            <Text variant="caption" tone="muted">
              {index ? 'Mark above' : 'Mark below'}
            </Text>
            <Text variant="strong">{writeDraw(mark.volumeMl, syringe)}</Text>
            <Text variant="caption">
              {writeDerived(mark.amount, dose.unit)} ({writeError(mark.error)})
            </Text>
          </Column>
        ))}
      </Row>
      <ExactSyringe syringe={exactOn} onSyringe={onSyringe} />
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  exact: { flexBasis: 170 },
  marks: { alignItems: 'stretch' },
  mark: {
    flexGrow: 1,
    // A browser has no font scale to tell, and then keeps the box as wide as its amount.
    minWidth: 'auto',
    gap: 0,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: palette.ground,
  },
}));
