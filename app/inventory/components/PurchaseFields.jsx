import { FormField } from '@/components/ui/FormField';
import { MomentField } from '@/components/ui/MomentField';
import { Stepper } from '@/components/ui/Stepper';
import { TextField } from '@/components/ui/TextField';
import { MOST_VIALS } from '@/src/lib/vials/forms/purchase';
import { OptionalNumber } from './OpeningFields';

export const CountField = ({ form }) => (
  <FormField as={Stepper} form={form} name="count" label="How many" max={MOST_VIALS} />
);

export const PURCHASE_FIELDS = ['printedExpiry', 'source', 'lot', 'price'];

export function PurchaseFields({ form }) {
  return (
    <>
      <FormField
        as={MomentField}
        form={form}
        name="printedExpiry"
        label="Printed expiry"
        optional
        hint="The date on the sealed vial."
      />
      <FormField as={TextField} form={form} name="source" label="Source" />
      <FormField as={TextField} form={form} name="lot" label="Lot" autoCorrect={false} />
      <OptionalNumber form={form} name="price" hint="For one vial, in your own currency." />
    </>
  );
}
