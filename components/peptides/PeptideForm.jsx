import { useImperativeHandle } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Column } from '@/components/ui/layout';
import { NumberField } from '@/components/ui/NumberField';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { Toggle } from '@/components/ui/Toggle';
import { useAct, useData } from '@/context/data';
import { useConfirmLeaving } from '@/hooks/useConfirmLeaving';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { BLEND_PARTS } from '@/src/lib/limits';
import { FIELDS } from '@/src/lib/numbers/fields';
import { writeParts } from '@/src/lib/peptides/blends';
import { partValues, peptideInput, peptideSchema, peptideValues } from '@/src/lib/peptides/form';
import { isInUse, removePeptide, savePeptide } from '@/src/store/actions/peptides';

function BlendParts({ form }) {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'parts' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Column key={id} gap="sm">
          <FormField
            as={TextField}
            form={form}
            name={`parts.${index}.name`}
            label={`Part ${index + 1} name`}
          />
          <FormField
            as={NumberField}
            form={form}
            name={`parts.${index}.amount`}
            field={FIELDS.partAmount}
            label={`Part ${index + 1} amount in a vial`}
          />
          {fields.length > BLEND_PARTS.least ? (
            <Button title={`Remove part ${index + 1}`} kind="quiet" onPress={() => remove(index)} />
          ) : null}
        </Column>
      ))}
      {fields.length < BLEND_PARTS.most ? (
        <Button title="Add a part" icon="add" onPress={() => append(partValues())} />
      ) : null}
    </>
  );
}

/** Adds a custom peptide, or edits `peptide` if it has an id. Its `ref` gives `mayLeave()`. */
export function PeptideForm({ peptide, hasUnsavedDose, onSaved, onRemoved, ref }) {
  const act = useAct();
  const isUsed = useData((state) => isInUse(state, peptide.id));
  const partsAreFixed = isUsed || hasUnsavedDose;
  const form = useSchemaForm({ schema: peptideSchema, defaultValues: peptideValues(peptide) });
  const mayLeave = useConfirmLeaving(form);
  useImperativeHandle(ref, () => ({ mayLeave }));

  const submit = form.handleSubmit(async (values) => {
    const { ok, result } = await act(
      savePeptide,
      { id: peptide.id, ...peptideInput(values) },
      { form },
    );
    if (ok) onSaved(result.peptideId);
  });

  async function remove() {
    const { ok } = await act(
      removePeptide,
      { id: peptide.id },
      { done: `${peptide.name} removed` },
    );
    if (ok) onRemoved();
  }

  return (
    <>
      <FormField as={TextField} form={form} name="name" label="Name" />
      <FormField
        as={NumberField}
        form={form}
        name="halfLife"
        field={FIELDS.halfLife}
        optional
        hint="Optional. It is used only for the educational curve."
      />
      {partsAreFixed ? null : (
        <FormField
          as={Toggle}
          form={form}
          name="isBlend"
          label="It is a blend"
          detail="Several peptides in one vial"
        />
      )}
      {form.watch('isBlend') && !partsAreFixed ? <BlendParts form={form} /> : null}
      {form.watch('isBlend') && partsAreFixed ? (
        <Text variant="caption" tone="muted">
          {`A blend of ${writeParts(peptide)}. Its parts cannot change while a vial, dose or protocol uses it.`}
        </Text>
      ) : null}
      <Button title="Save peptide" kind="primary" onPress={submit} />
      {peptide.id && !isUsed ? (
        <Button title="Remove peptide" kind="danger" onPress={remove} />
      ) : null}
    </>
  );
}
