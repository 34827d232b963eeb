import { DoseField } from '@/components/draw/DoseField';
import { Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { partChoices } from '@/src/lib/doses/choices';
import { writeBlendBreakdown } from '@/src/lib/draw/describe-dose';
import { readDose } from '@/src/lib/draw/dose-entry';
import { syringeById } from '@/src/lib/draw/syringes';

/**
 * A form's `dose`, read with this `mix` and `syringe`, and for a blend the `part` that it means.
 * `path` goes before both names, where they are nested.
 */
export function DoseFields({ form, path = '', label, peptide, mix, syringe = syringeById(null) }) {
  const [entry, part] = form.watch([`${path}dose`, `${path}part`]);
  const { dose } = readDose(entry, { mix, syringe, part });
  const breakdown = dose && peptide && writeBlendBreakdown(dose, peptide);
  return (
    <>
      <FormField
        as={DoseField}
        form={form}
        name={`${path}dose`}
        label={label}
        mix={mix}
        syringe={syringe}
      />
      {peptide?.parts.length ? (
        <Field label={dose?.derived ? 'This draw holds' : 'This amount is of'} hint={breakdown}>
          {dose?.derived ? null : (
            <FormField
              as={Chips}
              form={form}
              name={`${path}part`}
              label="This amount is of"
              options={partChoices(peptide.parts)}
            />
          )}
        </Field>
      ) : null}
    </>
  );
}
