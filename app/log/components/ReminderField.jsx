import { Select } from '@/components/ui/Select';
import { isFreeFor, reminderFor, remindersNear } from '@/src/lib/schedule/agenda';
import { writeMoment } from '@/src/lib/time/write';

/** Which reminder a dose completes. */
export function ReminderField({ form, review: { state, draft, now } }) {
  if (!state.protocols.latest('peptideId', draft.peptideId)) return null;
  const chosen = reminderFor(state, draft);
  const reminders = [...new Set([chosen, ...remindersNear(state, draft)])].filter(
    (each) => each && isFreeFor(each, draft.id),
  );
  return (
    <Select
      label="Completes"
      value={chosen?.id ?? null}
      options={[
        ...reminders.map(({ id, dueAt, protocolId }) => ({
          value: id,
          label: `The reminder ${writeMoment(dueAt, now)}`,
          detail: state.protocols.get(protocolId)?.name,
        })),
        { value: null, label: 'No reminder: an extra dose' },
      ]}
      onChange={(id) => form.setValue('reminder', { id }, { shouldDirty: true })}
    />
  );
}
