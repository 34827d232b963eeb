import { FormField } from '@/components/ui/FormField';
import { MomentField } from '@/components/ui/MomentField';
import { NumberField } from '@/components/ui/NumberField';
import { FIELDS } from '@/src/lib/numbers/fields';

export function RestockFields({ form, withCount = true }) {
  return (
    <>
      {withCount ? (
        <FormField as={NumberField} form={form} name="count" field={FIELDS.vialCount} />
      ) : null}
      <FormField
        as={MomentField}
        form={form}
        name="printedExpiry"
        label="Printed expiry"
        optional
        hint="Optional. The date on the sealed vial."
      />
    </>
  );
}
