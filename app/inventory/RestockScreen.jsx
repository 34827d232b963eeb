import { screenOfRecord } from '@/components/screenOfRecord';
import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { useAct } from '@/context/data';
import { useScreenForm } from '@/hooks/useScreenForm';
import { writeDone, writeProduct } from '@/src/lib/vials/describe';
import { purchaseInput, restockSchema, restockValues } from '@/src/lib/vials/forms/purchase';
import { restockVial } from '@/src/store/actions/vials';
import { CountField, PurchaseFields } from './components/PurchaseFields';
import { SaveFooter } from './components/SaveFooter';
import { VialHeading } from './components/vialTask';

function RestockForm({ vial, navigation }) {
  const act = useAct();
  const { form, submit } = useScreenForm({
    schema: restockSchema,
    defaultValues: restockValues(vial),
    // Wherever this was opened from, the new vials are in Inventory.
    exit: () => navigation.popTo('Tabs', { screen: 'Inventory' }),
    async save(values) {
      const done = ({ count }) => writeDone(count, 'added');
      return (await act(restockVial, { ...purchaseInput(values), vialId: vial.id }, { done })).ok;
    },
  });
  return (
    <FormScreen
      form={form}
      title="Restock"
      footer={<SaveFooter title="Add sealed vials" onPress={submit} />}
    >
      <Card>
        <VialHeading vial={vial} detail={writeProduct(vial)} />
        <CountField form={form} />
      </Card>
      <Card>
        <PurchaseFields form={form} />
      </Card>
    </FormScreen>
  );
}

export const RestockScreen = screenOfRecord('vial', 'vials', RestockForm);
