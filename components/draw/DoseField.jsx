import { useMemo } from 'react';
import { Button } from '@/components/ui/Button';
import { readDose, typedFor, unitsQuestion } from '@/src/lib/draw/dose-entry';
import { inBothUnits, writeGivenDose } from '@/src/lib/draw/wording';
import { FIELDS } from '@/src/lib/numbers/fields';
import { withUnit } from '@/src/lib/numbers/read';
import { VolumeField } from './VolumeField';

const describeSaving = (dose) =>
  `Saved as ${writeGivenDose(dose)}, whatever a later vial’s strength.`;

/** A dose as an amount, or in units or mL of what this `syringe` draws from this `mix`. */
export function DoseField({
  value,
  onChange,
  mix,
  syringe,
  label = 'Dose',
  isSaved = true,
  ...props
}) {
  const field = useMemo(() => ({ ...FIELDS.doseOrDraw, label }), [label]);
  const reading = readDose(value, { mix, syringe }, field);
  const { dose } = reading;
  const question = unitsQuestion({ dose, mix, syringe });
  const takeAsUnits = () => onChange(typedFor(withUnit(value, 'units', field), syringe));
  return (
    <>
      <VolumeField
        field={field}
        syringe={syringe}
        value={value}
        reading={reading}
        onChange={onChange}
        hint={isSaved && dose?.derived ? describeSaving(dose) : inBothUnits(reading)}
        {...props}
      />
      {question ? <Button title={question.title} onPress={takeAsUnits} /> : null}
    </>
  );
}
