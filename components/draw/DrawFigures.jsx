import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';
import { fits, nameScale, writeDraw } from '@/src/lib/draw/syringes';
import { writeDerived } from '@/src/lib/numbers/write';

/** A volume as it reads on the syringe, large, with its mL and the scale's name beside it. */
export function DrawFigures({ volumeMl, syringe, variant = 'hero', write = writeDerived }) {
  return (
    <Row aria-live="polite" style={styles.figures}>
      <Text
        testID={syringe.scale ? 'draw-units' : 'draw-volume'}
        variant={variant}
        tone={fits(volumeMl, syringe) ? 'accent' : 'alarm'}
        style={styles.figure}
      >
        {writeDraw(volumeMl, syringe, write)}
      </Text>
      <View style={styles.figure}>
        {syringe.scale ? (
          <Text testID="draw-volume" variant="strong">
            {write(volumeMl, 'mL')}
          </Text>
        ) : null}
        <Text variant="caption" tone="muted">
          on {nameScale(syringe)}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { columnGap: space.md, rowGap: 0 },
  figure: { maxWidth: '100%' },
});
