import { DoseFields } from '@/components/doses/DoseFields';
import { PeptidePicker } from '@/components/peptides/PeptidePicker';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { NumberField } from '@/components/ui/NumberField';
import { Text } from '@/components/ui/Text';
import { useStore } from '@/context/data';
import { withPeptide } from '@/src/lib/doses/form/changes';
import { describeLastDose } from '@/src/lib/doses/form/describe';
import { takesIuPerMg } from '@/src/lib/doses/source';
import { FIELDS } from '@/src/lib/numbers/fields';

/** One dose of the injection: its peptide and amount, and any figure that its draw still needs. */
export function DoseCard({ slot, now, children }) {
  const { form, path, number, values, reviewed, source } = slot;
  const store = useStore();
  const lastDose = reviewed && describeLastDose(reviewed);
  const errorIn = (name) => form.getFieldState(path + name, form.formState).error?.message;

  // The picker may have just added the peptide, so this reads the store afresh.
  const choosePeptide = (peptideId) =>
    slot.change((dose) => withPeptide(store.getState(), dose, peptideId, now));

  return (
    <Card
      title={number && `Draw ${number}`}
      action={
        number && (
          <Button
            title="Leave out"
            label={`Leave out draw ${number}`}
            kind="quiet"
            onPress={slot.remove}
          />
        )
      }
    >
      <PeptidePicker
        bare
        value={values.peptideId}
        dosePart={values.part}
        error={errorIn('peptideId')}
        onChange={choosePeptide}
      />
      {lastDose ? (
        <Text variant="caption" tone="muted">
          {lastDose}
        </Text>
      ) : null}
      <DoseFields
        form={form}
        path={path}
        label={number ? `Dose ${number}` : 'Dose'}
        peptide={reviewed?.peptide}
        {...source}
      />
      {(reviewed && takesIuPerMg(reviewed)) || errorIn('iuPerMg') ? (
        <FormField
          as={NumberField}
          form={form}
          name={`${path}iuPerMg`}
          field={FIELDS.iuPerMg}
          optional
        />
      ) : null}
      {children}
    </Card>
  );
}
