import { AmountField } from '@/components/AmountField';
import { Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { partChoices } from '@/src/lib/doses/choices';
import { writeBlendBreakdown } from '@/src/lib/draw/describe-dose';
import { FIELDS } from '@/src/lib/numbers/fields';
import { readNumber } from '@/src/lib/numbers/read';

/** A form's `dose`, and for a blend the `part` that the dose means. */
export function DoseFields({ form, peptide }) {
  const [dose, part] = form.watch(['dose', 'part']);
  const { value: amount, unit } = readNumber(dose, FIELDS.dose);
  return (
    <>
      <FormField as={AmountField} form={form} name="dose" field={FIELDS.dose} />
      {peptide?.parts.length ? (
        <Field
          label="This amount is of"
          hint={amount && writeBlendBreakdown({ amount, unit, part }, peptide)}
        >
          <FormField
            as={Chips}
            form={form}
            name="part"
            label="This amount is of"
            options={partChoices(peptide.parts)}
          />
        </Field>
      ) : null}
    </>
  );
}
