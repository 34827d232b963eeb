import { AmountField } from '@/components/AmountField';
import { Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { NumberField } from '@/components/ui/NumberField';
import { partChoices } from '@/src/lib/doses/choices';
import { FIELDS } from '@/src/lib/numbers/fields';
import { withUnit } from '@/src/lib/numbers/read';

/** The dose, from the `saved` vial if there is one, and for a blend which part it measures. */
export function DoseFields(allProps) {
  const { form, change, saved, parts = saved?.mix.parts, field = FIELDS.dose, ...props } = allProps;
  const question = `${field.label} is of`;
  return (
    <>
      {parts?.length ? (
        <Field label={question}>
          <Chips
            label={question}
            options={partChoices(parts)}
            value={form.dosePart}
            onChange={(dosePart) => change({ dosePart })}
          />
        </Field>
      ) : null}
      <AmountField
        field={field}
        value={form.dose}
        onChange={(dose) => change({ dose, dosePeptideId: saved?.vial.peptideId })}
        {...props}
      />
    </>
  );
}

/** Appears when IU has to meet mass, and stays for as long as it holds anything. */
export function IuPerMgField({ form, change, isNeeded, field = FIELDS.iuPerMg }) {
  if (!isNeeded && !form.iuPerMg.text) return null;
  return (
    <NumberField
      field={field}
      value={form.iuPerMg}
      onChange={(iuPerMg) => change({ iuPerMg })}
      optional={!isNeeded}
      hint="It differs by product. Take it from the label."
    />
  );
}

/** Takes a warning's offer of another unit for one of the form's fields. */
export const takeFix =
  (form, change) =>
  ({ field, unit }) =>
    change({ [field]: withUnit(form[field], unit, FIELDS[field]) });
