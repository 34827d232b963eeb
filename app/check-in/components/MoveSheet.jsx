import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Column } from '@/components/ui/layout';
import { MomentField } from '@/components/ui/MomentField';
import { Sheet } from '@/components/ui/Sheet';
import { useAct } from '@/context/data';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { dayOf } from '@/src/lib/time/days';
import { writeDay } from '@/src/lib/time/write';
import { moveSchema } from '@/src/lib/wellness/form';
import { moveCheckIn } from '@/src/store/actions/wellness-dates';

export function MoveSheet({ entry, now, onClose }) {
  const act = useAct();
  const form = useSchemaForm({
    schema: moveSchema,
    defaultValues: { date: entry.date },
    context: { today: dayOf(now) },
  });

  const move = form.handleSubmit(async ({ date }) => {
    const done = `Check-in moved to ${writeDay(date, now)}`;
    if ((await act(moveCheckIn, { id: entry.id, date }, { done })).ok) onClose();
  });

  return (
    <Sheet title={`Move the check-in of ${writeDay(entry.date, now)}`} onClose={onClose}>
      <Column>
        <FormField as={MomentField} form={form} name="date" label="New date" />
        <Button title="Move check-in" kind="primary" onPress={move} />
      </Column>
    </Sheet>
  );
}
