import { useController } from 'react-hook-form';
import { FieldError } from '@/components/ui/Field';
import { OpenRow } from '@/components/ui/OpenRow';
import { TextBox } from '@/components/ui/TextField';
import { shortenNote } from '@/src/lib/history/notes';

const ONE_LINE = 32;

export function NoteRow({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'note' });
  const { error } = fieldState;
  return (
    <OpenRow
      icon="create-outline"
      title="Note"
      detail={shortenNote(field.value, { length: ONE_LINE }) || 'None'}
      forceOpen={Boolean(error)}
    >
      <TextBox
        ref={field.ref}
        label="Note"
        multiline
        autoFocus
        invalid={Boolean(error)}
        value={field.value}
        onChangeText={field.onChange}
      />
      <FieldError message={error?.message} />
    </OpenRow>
  );
}
