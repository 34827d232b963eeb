import { Select } from '@/components/ui/Select';
import { reminderChoices } from '@/src/lib/doses/choices';
import { reminderFor } from '@/src/lib/schedule/matching';

/** Which reminder a dose completes. */
export function ReminderField({ form, review: { state, draft, now } }) {
  const reminder = reminderFor(state, draft);
  if (!reminder && !state.protocols.latest('peptideId', draft.peptideId)) return null;
  return (
    <Select
      label="Completes"
      value={reminder?.id ?? null}
      options={reminderChoices(state, draft, now)}
      onChange={(id) => form.setValue('reminder', { id }, { shouldDirty: true })}
    />
  );
}
