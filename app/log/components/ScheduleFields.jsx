import { FormField } from '@/components/ui/FormField';
import { Select } from '@/components/ui/Select';
import { isFreeFor, reminderFor, remindersNear } from '@/src/lib/schedule/agenda';
import { writeMoment } from '@/src/lib/time/write';

/** Which protocol a dose belongs to, and which reminder it completes. */
export function ScheduleFields({ form, review: { state, draft, now } }) {
  const protocols = state.protocols.where('peptideId', draft.peptideId);
  if (!protocols.length) return null;
  const chosen = reminderFor(state, draft);
  const reminders = [...new Set([chosen, ...remindersNear(state, draft)])].filter(
    (each) => each && isFreeFor(each, draft.id),
  );
  return (
    <>
      <FormField
        as={Select}
        form={form}
        name="protocolId"
        label="Protocol"
        options={[
          { value: null, label: 'None chosen' },
          ...protocols.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        onChange={() => form.setValue('reminder', null)}
      />
      <Select
        label="Completes"
        value={chosen?.id ?? null}
        options={[
          ...reminders.map(({ id, dueAt }) => ({
            value: id,
            label: `The reminder ${writeMoment(dueAt, now)}`,
          })),
          { value: null, label: 'No reminder: an extra dose' },
        ]}
        onChange={(id) => form.setValue('reminder', { id }, { shouldDirty: true })}
      />
    </>
  );
}
