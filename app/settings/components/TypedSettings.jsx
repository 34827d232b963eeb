import { useState } from 'react';
import { Column } from '@/components/ui/layout';
import { MomentField } from '@/components/ui/MomentField';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { isTime } from '@/src/lib/time/days';
import { REORDER_LEAD_DAYS } from '@/src/store/records/settings';

/** A setting that is saved as it is typed. What is half typed stays in its box, unsaved. */
function useTypedSetting(value, isWhole, onSave) {
  const [draft, setDraft] = useState(null);

  async function type(typed) {
    const next = { typed };
    setDraft(next);
    if (!isWhole(typed)) return;
    await onSave(typed);
    setDraft((latest) => (latest === next ? null : latest));
  }

  return [draft ? draft.typed : value, type];
}

export function UsualTime({ time, onSave }) {
  const [typed, type] = useTypedSetting(time, isTime, onSave);
  return (
    <MomentField
      label="Usual time"
      mode="time"
      hint="A new protocol starts with this time."
      value={typed}
      onChange={type}
    />
  );
}

const { least, most } = REORDER_LEAD_DAYS;
const isLeadTime = (days) => days !== null && days >= least && days <= most;

export function ReorderLead({ days, onSave }) {
  const [typed, type] = useTypedSetting(days, isLeadTime, onSave);
  return (
    <Column gap="xs">
      <Stepper
        label="Days to reorder"
        value={typed}
        onChange={type}
        min={least}
        max={most}
        error={isLeadTime(typed) ? null : `Enter ${least} to ${most} days. It is still ${days}.`}
      />
      <Text variant="caption" tone="muted">
        A reorder notice comes this long before the first dose that your stock does not cover.
      </Text>
    </Column>
  );
}
