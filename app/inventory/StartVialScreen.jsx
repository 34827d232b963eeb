import { screenOfRecord } from '@/components/screenOfRecord';
import { entryOf } from '@/src/lib/numbers/read';
import { mixInput, mixValues, startSchema } from '@/src/lib/vials/form';
import { saveMix } from '@/src/store/actions/vials';
import { MixFields } from './components/MixFields';
import { VialTaskScreen } from './components/VialTaskScreen';

const START = {
  title: 'Start using',
  button: 'Start this vial',
  done: 'Vial in use',
  schema: startSchema,
  values: mixValues,
  action: saveMix,
  input: (values, { unit, total }) => ({ unit, total, mix: mixInput(values, total) }),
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
