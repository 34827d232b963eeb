import { SyringeDrawing } from '@/components/syringe/SyringeDrawing';
import { Column } from '@/components/ui/layout';
import { DrawFigures } from './DrawFigures';
import { IuNote } from './IuNote';
import { NearestMarks } from './NearestMarks';

/** A plan's draw in brief. It shows nothing where the concentration is unknown. */
export function DrawSummary({ plan, syringe }) {
  if (!plan?.volumeMl) return null;
  return (
    <Column gap="sm">
      <DrawFigures volumeMl={plan.volumeMl} syringe={syringe} variant="title" />
      <SyringeDrawing syringe={syringe} levelsMl={[plan.volumeMl]} />
      <NearestMarks plan={plan} />
      <IuNote units={[plan.dose.unit, plan.mix.unit]} syringe={syringe} />
    </Column>
  );
}
