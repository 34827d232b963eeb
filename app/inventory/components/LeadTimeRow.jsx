import { useState } from 'react';
import { OpenRow } from '@/components/ui/OpenRow';
import { Stepper } from '@/components/ui/Stepper';
import { useAct, useData } from '@/context/data';
import { writeTyped } from '@/src/lib/numbers/write';
import { updateSettings } from '@/src/store/actions/settings';
import { REORDER_LEAD_DAYS } from '@/src/store/records/settings';

const { least, most } = REORDER_LEAD_DAYS;

/** How long before stock runs out the reorder notice comes. Each valid figure is saved at once. */
export function LeadTimeRow() {
  const act = useAct();
  const leadDays = useData((state) => state.settings.reorderLeadDays);
  const [typed, setTyped] = useState(leadDays);
  const fits = (days) => days !== null && days >= least && days <= most;

  function change(reorderLeadDays) {
    setTyped(reorderLeadDays);
    if (fits(reorderLeadDays)) act(updateSettings, { reorderLeadDays });
  }

  return (
    <OpenRow
      title="Reorder notice"
      detail={`${writeTyped(leadDays, 'days')} before stock runs out`}
    >
      <Stepper
        label="Days ahead"
        value={typed}
        min={least}
        max={most}
        error={fits(typed) ? null : `Give a number from ${least} to ${most}.`}
        onChange={change}
      />
    </OpenRow>
  );
}
