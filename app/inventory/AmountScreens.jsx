import { VolumeField } from '@/components/draw/VolumeField';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { FormScreen } from '@/components/ui/FormScreen';
import { Summary } from '@/components/ui/Summary';
import { useAct, useData } from '@/context/data';
import { useScreenForm } from '@/hooks/useScreenForm';
import { entryOf } from '@/src/lib/numbers/read';
import { describeVial } from '@/src/lib/vials/describe';
import {
  correctionSchema,
  describeOutcome,
  LEFT_FIELD,
  LOST_FIELD,
  lossSchema,
  readVialAmount,
  unitsFor,
} from '@/src/lib/vials/forms/amounts';
import { syringeOf } from '@/src/lib/vials/opening';
import { canCorrect } from '@/src/lib/vials/stock';
import { correctVial, loseLiquid } from '@/src/store/actions/vial-contents';
import { SaveFooter } from './components/SaveFooter';
import { VialHeading, vialTask } from './components/vialTask';

function AmountForm({ title, vial, task }) {
  const act = useAct();
  const { name, field } = task;
  const source = { vial, syringe: useData((state) => syringeOf(state, vial)) };
  const firstUnit = task.startsInMl && vial.concentration ? 'mL' : vial.unit;

  const { form, submit } = useScreenForm({
    schema: task.schema,
    defaultValues: { [name]: entryOf(null, firstUnit) },
    context: source,
    async save(values) {
      const input = { vialId: vial.id, [name]: readVialAmount(values[name], field, source).amount };
      return (await act(task.action, input, { form, done: task.done })).ok;
    },
  });
  const reading = readVialAmount(form.watch(name), field, source);
  const outcome = describeOutcome(reading, field, source);

  return (
    <FormScreen
      form={form}
      title={title}
      footer={<SaveFooter title={task.button} onPress={submit} />}
    >
      <Card>
        <VialHeading vial={vial} detail={describeVial(vial)} />
        <FormField
          as={VolumeField}
          form={form}
          name={name}
          field={field}
          syringe={source.syringe}
          reading={reading}
          units={unitsFor(vial, source.syringe)}
          hint={task.hint}
        />
        {outcome ? <Summary {...outcome} /> : null}
      </Card>
    </FormScreen>
  );
}

const OBSTACLE = {
  title: 'This vial is not in use',
  text: 'A sealed or discarded vial has no amount to correct.',
};

const amountScreen = ({ title, ...task }) =>
  vialTask({ title, appliesTo: canCorrect, obstacle: OBSTACLE }, (props) => (
    <AmountForm {...props} task={task} />
  ));

export const CorrectAmountScreen = amountScreen({
  title: 'Correct amount',
  name: 'left',
  field: LEFT_FIELD,
  schema: correctionSchema,
  action: correctVial,
  hint: 'What is really in the vial now. Later doses come off this amount.',
  button: 'Save amount',
  done: 'Amount corrected',
});

export const LostLiquidScreen = amountScreen({
  title: 'Lost liquid',
  name: 'lost',
  field: LOST_FIELD,
  schema: lossSchema,
  action: loseLiquid,
  startsInMl: true,
  hint: 'Spilt, or drawn and not injected. It comes off the vial, and is not a dose.',
  button: 'Take it off the vial',
  done: 'Taken off the vial',
});
