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
} from '@/src/lib/calculators/forms/save';
import { asVialOption } from '@/src/lib/calculators/saved-vials';
import { canHold } from '@/src/lib/calculators/vial-match';
import { dayOf } from '@/src/lib/time/days';
import { useSyringe } from '../syringe-context';
import { useSaveMix } from '../useSaveMix';
import { UnitsChange } from './UnitsChange';

const NEW_VIAL = { value: null, label: 'A new vial' };
const NEW_BLEND = { value: null, label: 'A new blend' };

const asBlendOption = ({ id, name }) => ({ value: id, label: name });

export function SaveSheet({ title, answer, saved, vials, onSaved, onClose }) {
  const { mix } = answer;
  const { syringe } = useSyringe();
  const peptides = useData((state) => state.peptides);
  const today = dayOf(useNow());
  const form = useSchemaForm({
    schema: saveSchema,
    defaultValues: saveValues(mix, saved),
    context: { mix, vials, today },
  });
  const mayLeave = useConfirmLeaving(form);
  const [vialId, peptideId] = form.watch(['vialId', 'peptideId']);
  const target = vials.find(vialId);
  const asks = questionsFor({ mix, target, peptideId });
  const save = useSaveMix({ answer, saved, target, asks, today });

  const fitting = vials.all.filter((each) => canHold(each.mix, mix));
  const blends = asks.blend ? blendsLike(mix, peptides.all()) : [];

  const submit = form.handleSubmit(async (values) => {
    const savedTo = await save(values);
    if (!savedTo) return;
    onClose();
    onSaved(savedTo);
  });

  return (
    <Sheet title={title} onClose={async () => (await mayLeave()) && onClose()}>
      <Text tone="muted">{describeMix(answer, syringe)}</Text>
      {fitting.length ? (
        <FormField
          as={Select}
          form={form}
          name="vialId"
          label="Save to"
          options={[NEW_VIAL, ...fitting.map(asVialOption)]}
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
        <FormField as={TextField} form={form} name="blendName" label="Blend name" />
      ) : null}
      {asks.total ? (
        <FormField as={NumberField} form={form} name="total" field={totalField(mix)} />
      ) : null}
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
