import { FormChoice, LiquidField } from '@/components/labels/LabelFields';
import { useLabel } from '@/components/labels/useLabel';
import { PeptidePicker } from '@/components/peptides/PeptidePicker';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { NumberField } from '@/components/ui/NumberField';
import { Select } from '@/components/ui/Select';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { UseByField } from '@/components/vials/UseByField';
import { useData } from '@/context/data';
import { useConfirmLeaving } from '@/hooks/useConfirmLeaving';
import { useNow } from '@/hooks/useNow';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { describeMix } from '@/src/lib/calculators/describe';
import {
  blendsLike,
  questionsFor,
  saveSchema,
  saveValues,
  totalField,
  vialsFor,
  withTotal,
} from '@/src/lib/calculators/forms/save';
import { vialOptions } from '@/src/lib/calculators/stocked-vials';
import { dayOf } from '@/src/lib/time/days';
import { useSyringe } from '../syringe-context';
import { useSaveToVial } from '../useSaveToVial';
import { UnitsChange } from './UnitsChange';

const NEW_VIAL = { value: null, label: 'A new vial' };
const NEW_BLEND = { value: null, label: 'A new blend' };

const asBlendOption = ({ id, name }) => ({ value: id, label: name });

/** How much the vial holds, where the calculator was given only a concentration. */
function TotalFields({ form, mix }) {
  const label = useLabel(form);
  return (
    <>
      <FormChoice {...label} />
      {label.values.form === 'liquid' ? (
        <LiquidField {...label} />
      ) : (
        <FormField as={NumberField} form={form} name="amount" field={totalField(mix)} />
      )}
    </>
  );
}

export function SaveSheet({ title, answer, linked, confirmed, vials, onSaved, onClose }) {
  const { mix } = answer;
  const { syringe } = useSyringe();
  const peptides = useData((state) => state.peptides);
  const today = dayOf(useNow());
  const form = useSchemaForm({
    schema: saveSchema,
    defaultValues: saveValues(answer, { linked, vials: vials.all, peptides: peptides.all() }),
    context: { mix, vials, today },
  });
  const mayLeave = useConfirmLeaving(form);
  const values = form.watch();
  const { vialId, peptideId } = values;
  const target = vials.find(vialId);
  const asks = questionsFor({ mix, target, peptideId });
  const save = useSaveToVial({ form, answer, linked, target, confirmed, today });

  const fitting = vialsFor(mix, vials.all);
  const blends = asks.blend ? blendsLike(mix, peptides.all()) : [];

  const submit = form.handleSubmit(async ({ useBy }) => {
    const savedTo = await save({ ...form.getValues(), useBy });
    if (!savedTo) return;
    onClose();
    onSaved(savedTo);
  });

  return (
    <Sheet title={title} onClose={async () => (await mayLeave()) && onClose()}>
      <Text tone="muted">{describeMix(target ? mix : withTotal(mix, values), syringe)}</Text>
      {fitting.length ? (
        <FormField
          as={Select}
          form={form}
          name="vialId"
          label="Save to"
          options={[NEW_VIAL, ...vialOptions(fitting, vialId)]}
        />
      ) : null}
      {asks.peptide ? <FormField as={PeptidePicker} form={form} name="peptideId" /> : null}
      {blends.length ? (
        <FormField
          as={Select}
          form={form}
          name="peptideId"
          label="Blend"
          options={[NEW_BLEND, ...blends.map(asBlendOption)]}
        />
      ) : null}
      {asks.blendName ? (
        <FormField as={TextField} form={form} name="name" label="Blend name" />
      ) : null}
      {asks.total ? <TotalFields form={form} mix={mix} /> : null}
      <UnitsChange peptide={target?.peptide ?? peptides.get(peptideId)} mix={mix} />
      {asks.useBy ? (
        <FormField
          as={UseByField}
          form={form}
          name="useBy"
          mixedOn={today}
          printedExpiry={target?.vial.printedExpiry}
        />
      ) : null}
      <Button title="Save vial" kind="primary" onPress={submit} />
    </Sheet>
  );
}
