import { RunningMarks } from '@/components/doses/RunningMarks';
import { DrawPreview } from '@/components/draw/DrawPreview';
import { SyringePicker } from '@/components/draw/SyringePicker';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { describePulls } from '@/src/lib/doses/describe';

/**
 * What to draw: one mark, or the running marks of several draws into one syringe. While a dose
 * `isInUnits` that cannot be read, only the choice of syringe shows, as that may be what it lacks.
 */
export function InjectionPreview({ review, isInUnits, onSyringe }) {
  const { plans, syringe } = review;
  if (!plans.length && isInUnits) return <SyringePicker value={syringe.id} onChange={onSyringe} />;
  if (plans.length < 2) return <DrawPreview plan={plans[0]} onSyringe={onSyringe} />;
  return (
    <Column gap="xs" aria-live="polite">
      <RunningMarks review={review} />
      {describePulls(review).map((line) => (
        <Text key={line}>{line}</Text>
      ))}
      <SyringePicker value={syringe.id} onChange={onSyringe} />
    </Column>
  );
}
