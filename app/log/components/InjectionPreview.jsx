import { Fragment } from 'react';
import { DrawPreview } from '@/components/draw/DrawPreview';
import { IuNote } from '@/components/draw/IuNote';
import { SyringePicker } from '@/components/draw/SyringePicker';
import { SyringeDrawing } from '@/components/syringe/SyringeDrawing';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { describePulls, writeLevels } from '@/src/lib/doses/describe';
import { nameScale } from '@/src/lib/draw/syringes';

/** What to draw: one mark, or the running marks of several draws into one syringe. */
export function InjectionPreview({ review, onSyringe, asCard }) {
  const { plans, levelsMl, syringe } = review;
  if (!plans.length || (asCard && plans.length < 2)) return null;
  if (plans.length === 1) return <DrawPreview plan={plans[0]} onSyringe={onSyringe} />;
  const Frame = asCard ? Card : Fragment;
  return (
    <Frame>
      <Column gap="xs">
        <Row baseline aria-live="polite">
          <Text testID="draw-levels" variant="display" tone="accent">
            {writeLevels(levelsMl, syringe)}
          </Text>
          <Text variant="caption" tone="muted">
            {`${syringe.unit} on ${nameScale(syringe)}`}
          </Text>
        </Row>
        <SyringeDrawing syringe={syringe} levelsMl={levelsMl} />
        {describePulls(review).map((line) => (
          <Text key={line}>{line}</Text>
        ))}
        <Row>
          <SyringePicker value={syringe.id} onChange={onSyringe} />
        </Row>
        <IuNote units={plans.flatMap(({ dose, mix }) => [dose.unit, mix.unit])} syringe={syringe} />
      </Column>
    </Frame>
  );
}
