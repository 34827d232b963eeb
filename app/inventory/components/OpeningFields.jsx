import { SyringePicker } from '@/components/draw/SyringePicker';
import { Field } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { MomentField } from '@/components/ui/MomentField';
import { NumberField } from '@/components/ui/NumberField';
import { UseByField } from '@/components/vials/UseByField';
import { FIELDS } from '@/src/lib/numbers/fields';

export const UseBy = ({ form, printedExpiry }) => (
  <FormField
    as={UseByField}
    form={form}
    name="useBy"
    mixedOn={form.watch('mixedOn')}
    printedExpiry={printedExpiry}
  />
);

export const OpenedOn = ({ form }) => (
  <FormField
    as={MomentField}
    form={form}
    name="mixedOn"
    label={form.watch('form') === 'liquid' ? 'Opened on' : 'Mixed on'}
  />
);

export const OptionalNumber = ({ name, ...props }) => (
  <FormField as={NumberField} name={name} field={FIELDS[name]} optional {...props} />
);

export const DRAWING_FIELDS = ['labelConcentration', 'deadSpace', 'iuPerMg'];

/** What few vials need said about how doses are drawn from them. */
export function DrawingFields({ form, syringe }) {
  const values = form.watch();
  return (
    <>
      <Field label="Syringe">
        <SyringePicker
          value={syringe.id}
          onChange={(id) => form.setValue('syringeId', id, { shouldDirty: true })}
        />
      </Field>
      <OptionalNumber
        form={form}
        name="deadSpace"
        hint="Lost in the syringe, and deducted with each dose."
      />
      <OptionalNumber
        form={form}
        name="iuPerMg"
        hint="From the label. It lets an IU dose come off a vial labelled in mg."
      />
      {values.isOpen && values.form === 'powder' ? (
        <OptionalNumber
          form={form}
          name="labelConcentration"
          hint="Only if the label states one for the mixed powder. It wins over amount ÷ diluent."
          onChange={() => form.clearErrors('diluent')}
        />
      ) : null}
    </>
  );
}
