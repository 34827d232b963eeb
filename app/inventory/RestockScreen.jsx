import { screenOfRecord } from '@/components/screenOfRecord';
import { restockInput, restockSchema, restockValues } from '@/src/lib/vials/form';
import { restockVial } from '@/src/store/actions/vials';
import { RestockFields } from './components/RestockFields';
import { VialTaskScreen } from './components/VialTaskScreen';

const RESTOCK = {
  title: 'Restock',
  button: 'Add sealed vials',
  done: 'Restocked',
  schema: restockSchema,
  values: restockValues,
  action: restockVial,
  input: restockInput,
};

export const RestockScreen = screenOfRecord('vial', 'vials', ({ vial }) => (
  <VialTaskScreen vial={vial} task={RESTOCK}>
    {(form) => <RestockFields form={form} />}
  </VialTaskScreen>
));
