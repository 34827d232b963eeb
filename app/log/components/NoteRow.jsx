import { useController } from 'react-hook-form';
import { OpenRow } from '@/components/ui/OpenRow';
import { TextField } from '@/components/ui/TextField';
import { shortenNote } from '@/src/lib/history/notes';

export function NoteRow({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'note' });
  return (
    <OpenRow
      icon="create-outline"
      title="Note"
      detail={shortenNote(field.value) || 'None'}
      forceOpen={Boolean(fieldState.error)}
    >
      <TextField
        ref={field.ref}
        label="Note"
        multiline
        autoFocus
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
    </OpenRow>
  );
}
