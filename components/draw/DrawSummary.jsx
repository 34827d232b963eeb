import { SyringeDrawing } from '@/components/syringe/SyringeDrawing';
import { Column } from '@/components/ui/layout';
import { DrawFigures } from './DrawFigures';
import { IuNote } from './IuNote';
import { NearestMarks } from './NearestMarks';
import { SyringePicker } from './SyringePicker';

/** A plan's draw in brief. It shows nothing where the concentration is unknown. */
export function DrawSummary({ plan, syringe, onSyringe }) {
  if (!plan?.volumeMl) return null;
  return (
    <Column gap="sm">
      <SyringePicker value={syringe.id} onChange={onSyringe} />
      <DrawFigures volumeMl={plan.volumeMl} syringe={syringe} variant="title" />
      <SyringeDrawing syringe={syringe} levelsMl={[plan.volumeMl]} />
      <NearestMarks plan={plan} />
      <IuNote units={[plan.dose.unit, plan.mix.unit]} syringe={syringe} />
    </Column>
  );
}
