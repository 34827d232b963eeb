import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useAct, useData } from '@/context/data';
import { useToast } from '@/context/toast';
import { useNow } from '@/hooks/useNow';
import { useScreenForm } from '@/hooks/useScreenForm';
import { dayOf } from '@/src/lib/time/days';
import { describeVial } from '@/src/lib/vials/describe';

/**
 * A short form about one vial. `task` is {title, button, done, schema, values(vial, now), action,
 * input(values, vial)}, and `children` is a function of the form that gives its fields.
 */
export function VialTaskScreen({ vial, task, children }) {
  const act = useAct();
  const toast = useToast();
  const now = useNow();
  const peptide = useData((state) => state.peptides.get(vial.peptideId));

  const { form, submit } = useScreenForm({
    schema: task.schema,
    defaultValues: task.values(vial, now),
    context: { vial, today: dayOf(now) },
    async save(values) {
      const { ok } = await act(task.action, { vialId: vial.id, ...task.input(values, vial) });
      if (ok) toast({ text: task.done });
      return ok;
    },
  });

  return (
    <Screen
      title={task.title}
      footer={<Button title={task.button} kind="primary" onPress={submit} />}
    >
      <Card>
        <ListRow icon="flask-outline" title={peptide.name} detail={describeVial(vial)} />
        {children(form)}
      </Card>
    </Screen>
  );
}
