import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useAct, useData } from '@/context/data';
import { useToast } from '@/context/toast';
import { useNow } from '@/hooks/useNow';
import { useScreenForm } from '@/hooks/useScreenForm';
import { dayOf } from '@/src/lib/time/days';
import { describeVial } from '@/src/lib/vials/describe';

function TaskForm({ vial, task, children }) {
  const act = useAct();
  const toast = useToast();
  const now = useNow();
  const peptide = useData((state) => state.peptides.get(vial.peptideId));
  const warning = task.warning?.(vial, now);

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
        {warning ? <Notice tone="alarm" text={warning} /> : null}
        {children(form)}
      </Card>
    </Screen>
  );
}

/**
 * A short form about one vial. `task` is {title, button, done, schema, values(vial, now), action,
 * input(values, vial)}, and may have `warning(vial, now)` and `obstacle(vial)`, which says why the
 * task does not apply. `children` is a function of the form that gives its fields.
 */
export function VialTaskScreen(props) {
  const { vial, task } = props;
  const navigation = useNavigation();
  // Judged once, since doing the task changes the vial.
  const [obstacle] = useState(() => task.obstacle?.(vial));
  if (!obstacle) return <TaskForm {...props} />;
  const showVial = () => navigation.replace('Vial', { vialId: vial.id });
  return (
    <Screen title={task.title}>
      <EmptyState
        icon="flask-outline"
        {...obstacle}
        action={{ title: 'Show the vial', onPress: showVial }}
      />
    </Screen>
  );
}
