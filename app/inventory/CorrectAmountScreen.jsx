import { screenOfRecord } from '@/components/screenOfRecord';
import { FormField } from '@/components/ui/FormField';
import { NumberField } from '@/components/ui/NumberField';
import { FIELDS } from '@/src/lib/numbers/fields';
import { entryOf } from '@/src/lib/numbers/read';
import { correctionInput, correctionSchema } from '@/src/lib/vials/form';
import { canCorrect } from '@/src/lib/vials/stock';
import { correctVial } from '@/src/store/actions/vials';
import { VialTaskScreen } from './components/VialTaskScreen';

const CORRECT = {
  title: 'Correct amount',
  button: 'Save amount',
  done: 'Amount corrected',
  schema: correctionSchema,
  values: (vial) => ({ left: entryOf(null, vial.unit) }),
  action: correctVial,
  input: correctionInput,
  obstacle: (vial) =>
    !canCorrect(vial) && {
      title: 'This vial is not in use',
      text: 'A sealed or discarded vial has no amount to correct.',
    },
};

export const CorrectAmountScreen = screenOfRecord('vial', 'vials', ({ vial }) => (
  <VialTaskScreen vial={vial} task={CORRECT}>
    {(form) => (
      <FormField
        as={NumberField}
        form={form}
        name="left"
        field={FIELDS.amountLeft}
        hint="What is really in the vial now. Later doses come off this amount."
      />
    )}
  </VialTaskScreen>
));
