import { screenOfRecord } from '@/components/screenOfRecord';
import { entryOf } from '@/src/lib/numbers/read';
import { writeExpiry } from '@/src/lib/vials/describe';
import { mixInput, mixValues, startSchema } from '@/src/lib/vials/form';
import { isExpired } from '@/src/lib/vials/stock';
import { startVial } from '@/src/store/actions/vials';
import { MixFields } from './components/MixFields';
import { VialTaskScreen } from './components/VialTaskScreen';

const START = {
  title: 'Start using',
  button: 'Start this vial',
  done: 'Vial in use',
  schema: startSchema,
  values: mixValues,
  action: startVial,
  input: (values, { total }) => ({ mix: mixInput(values, total) }),
  warning: (vial, now) => isExpired(vial, now) && `This vial ${writeExpiry(vial, now)}.`,
  obstacle: ({ state }) =>
    state !== 'on_hand' && {
      title: 'This vial is not sealed',
      text: 'Only a sealed vial can be started. Edit this one to change its mix.',
    },
};

export const StartVialScreen = screenOfRecord('vial', 'vials', ({ vial }) => (
  <VialTaskScreen vial={vial} task={START}>
    {(form) => (
      <MixFields
        form={form}
        amount={entryOf(vial.total, vial.unit)}
        printedExpiry={vial.printedExpiry}
      />
    )}
  </VialTaskScreen>
));
