import { DrawSummary } from '@/components/draw/DrawSummary';
import { DrawWarnings } from '@/components/draw/DrawWarnings';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { NumberField } from '@/components/ui/NumberField';
import { useAct } from '@/context/data';
import { fill } from '@/hooks/useSchemaForm';
import { crossesIu } from '@/src/lib/draw/amounts';
import { writeDose } from '@/src/lib/draw/describe-dose';
import { doseEntry } from '@/src/lib/doses/form';
import { usualDose } from '@/src/lib/schedule/usual-dose';
import { FIELDS } from '@/src/lib/numbers/fields';
import { withUnit } from '@/src/lib/numbers/read';
import { rememberSyringe } from '@/src/store/actions/settings';

/** What follows from the dose as typed: its draw, its warnings, and any figure still needed. */
export function DrawPreview({ form, review }) {
  const act = useAct();
  const { state, draft, peptide, vial, mix, plan, syringe } = review;
  const { dose, iuPerMg } = form.getValues();
  const usual = !dose.text && usualDose(state, peptide.id);
  const needsIuPerMg = crossesIu(draft.unit, mix.unit) && !vial?.iuPerMg;

  function chooseSyringe(syringeId) {
    form.setValue('syringeId', syringeId, { shouldDirty: draft.isEdit });
    if (!draft.isEdit) act(rememberSyringe, { syringeId, vialId: vial?.id });
  }

  return (
    <>
      {usual ? (
        <Button
          title={`Use my usual ${writeDose(usual, peptide)}`}
          onPress={() => fill(form, doseEntry(usual))}
        />
      ) : null}
      {needsIuPerMg || iuPerMg.text ? (
        <FormField as={NumberField} form={form} name="iuPerMg" field={FIELDS.iuPerMg} optional />
      ) : null}
      <DrawSummary plan={plan} syringe={syringe} onSyringe={chooseSyringe} />
      <DrawWarnings
        warnings={review.warnings.filter(({ code }) => code !== 'same-site')}
        onFix={({ unit }) => fill(form, { dose: withUnit(dose, unit, FIELDS.dose) })}
      />
    </>
  );
}
