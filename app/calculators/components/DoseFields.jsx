import { Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { NumberField } from '@/components/ui/NumberField';
import { partChoices } from '@/src/lib/doses/choices';
import { FIELDS } from '@/src/lib/numbers/fields';
import { withUnit } from '@/src/lib/numbers/read';
import { AmountField } from './AmountField';

/** The dose, and for a blend's `parts`, which of them it measures. */
export function DoseFields({ form, change, parts, field = FIELDS.dose, ...props }) {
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
        onChange={(dose) => change({ dose })}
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

/** Takes a warning's offer of another unit. */
export const changeDoseUnit = (form, change) => (unit) =>
  change({ dose: withUnit(form.dose, unit, FIELDS.dose) });
