import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { fits, nameScale, writeDraw } from '@/src/lib/calculators/syringes';
import { writeDerived } from '@/src/lib/numbers/write';

/** A volume as it reads on the syringe, large, with its mL and the scale's name beside it. */
export function DrawFigures({ volumeMl, syringe, variant = 'hero' }) {
  return (
    <Row baseline aria-live="polite">
      <Text
        testID={syringe.scale ? 'draw-units' : 'draw-volume'}
        variant={variant}
        tone={fits(volumeMl, syringe) ? 'accent' : 'alarm'}
      >
        {writeDraw(volumeMl, syringe)}
      </Text>
      <Text tone="muted">
        {syringe.scale ? (
          <>
            <Text testID="draw-volume" variant="strong">
              {writeDerived(volumeMl, 'mL')}
            </Text>{' '}
          </>
        ) : null}
        on {nameScale(syringe)}
      </Text>
    </Row>
  );
}
