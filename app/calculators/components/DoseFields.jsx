import { AmountField } from '@/components/AmountField';
import { DoseField } from '@/components/draw/DoseField';
import { Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { NumberField } from '@/components/ui/NumberField';
import { partChoices } from '@/src/lib/doses/choices';
import { isVolume } from '@/src/lib/draw/dose-entry';
import { FIELDS } from '@/src/lib/numbers/fields';
import { withUnit } from '@/src/lib/numbers/read';
import { useSyringe } from '../syringe-context';

/**
 * The dose, from the `stocked` vial if there is one, and for a blend which part it measures. Given
 * the `mix` as typed so far, it also takes units and mL.
 */
export function DoseFields(props) {
  const { form, change, stocked, mix, parts = stocked?.mix.parts, label = 'Dose', inline } = props;
  const { syringe } = useSyringe();
  const question = `${label} is of`;
  const isDraw = isVolume(form.dose.unit);
  // Prescriptions for a liquid are often in units. Elsewhere those can be typed, but take no room.
  const offersDraw = isDraw || mix?.form === 'liquid' || stocked?.vial.form === 'liquid';
  const entry = {
    label,
    value: form.dose,
    optional: props.optional,
    onChange: (dose) => change({ dose, dosePeptideId: stocked?.vial.peptideId }),
  };
  return (
    <>
      {parts?.length && !isDraw ? (
        <Field label={question}>
          <Chips
            label={question}
            options={partChoices(parts)}
            value={form.dosePart}
            onChange={(dosePart) => change({ dosePart })}
          />
        </Field>
      ) : null}
      {mix ? (
        <DoseField
          {...entry}
          mix={mix}
          syringe={syringe}
          units={(offersDraw ? FIELDS.doseOrDraw : FIELDS.dose).units}
          inline={inline && !offersDraw}
          isSaved={false}
        />
      ) : (
        <AmountField {...entry} field={FIELDS.dose} inline={inline} />
      )}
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

/** The change to a form that takes a warning's offer of another unit for its dose. */
export const withDoseIn =
  ({ unit }) =>
  (form) => ({ dose: withUnit(form.dose, unit, FIELDS.dose) });
