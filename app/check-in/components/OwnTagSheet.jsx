import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Column } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { ownTagSchema } from '@/src/lib/wellness/form';

export function OwnTagSheet({ onAdd, onClose }) {
  const form = useSchemaForm({ schema: ownTagSchema, defaultValues: { tag: '' } });
  const add = form.handleSubmit(({ tag }) => onAdd(tag));
  return (
    <Sheet title="Your own symptom" onClose={onClose}>
      <Column>
        <FormField
          as={TextField}
          form={form}
          name="tag"
          label="Symptom"
          autoFocus
          onSubmitEditing={add}
        />
        <Button title="Add symptom" kind="primary" onPress={add} />
      </Column>
    </Sheet>
  );
}
