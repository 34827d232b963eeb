import { FormField } from '@/components/ui/FormField';
import { MomentField } from '@/components/ui/MomentField';
import { Notice } from '@/components/ui/Notice';
import { NumberField } from '@/components/ui/NumberField';
import { UseByField } from '@/components/vials/UseByField';
import { FIELDS } from '@/src/lib/numbers/fields';
import { previewStrength, writeTopUpNote } from '@/src/lib/vials/form';

/** How and when a vial was mixed. `amount` is the entry for what its label says it holds. */
export function MixFields({ form, amount, printedExpiry, vial }) {
  const values = form.watch();
  const strength = previewStrength({ ...values, amount });
  const topUpNote = writeTopUpNote(vial);
  return (
    <>
      {topUpNote ? <Notice text={topUpNote} /> : null}
      <FormField as={NumberField} form={form} name="diluent" field={FIELDS.diluent} optional />
      <FormField
        as={NumberField}
        form={form}
        name="labelConcentration"
        field={FIELDS.labelConcentration}
        optional
        hint="For a pre-mixed vial. It wins over amount ÷ diluent."
        onChange={() => form.clearErrors('diluent')}
      />
      {strength ? (
        <Notice tone="accent" text={topUpNote ? `Before the top-up: ${strength}` : strength} />
      ) : null}
      <FormField as={MomentField} form={form} name="mixedOn" label="Mixed or opened on" />
      <FormField
        as={UseByField}
        form={form}
        name="useBy"
        mixedOn={values.mixedOn}
        printedExpiry={printedExpiry}
      />
    </>
  );
}
