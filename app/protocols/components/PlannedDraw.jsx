import { DrawPreview } from '@/components/draw/DrawPreview';
import { DrawWarnings } from '@/components/draw/DrawWarnings';
import { Text } from '@/components/ui/Text';
import { planScheduledDraw } from '@/src/lib/protocols/draw-source';
import { writeDrawInFull } from '@/src/lib/draw/syringes';

/** How a dose would be drawn from the user's vial, with its warnings. `brief` leaves out the syringe. */
export function PlannedDraw({ dose, source, brief }) {
  const plan = planScheduledDraw(dose, source);
  if (!plan?.volumeMl) return null;
  return (
    <>
      {brief ? (
        <Text variant="captionStrong" tone="accent">
          {`Draw ${writeDrawInFull(plan.volumeMl, plan.syringe)}`}
        </Text>
      ) : (
        <DrawPreview plan={plan} />
      )}
      <DrawWarnings warnings={plan.warnings} />
    </>
  );
}
