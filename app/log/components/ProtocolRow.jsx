import { useState } from 'react';
import { OpenRow } from '@/components/ui/OpenRow';
import { OptionSheet } from '@/components/ui/Select';
import { withProtocol } from '@/src/lib/doses/form/changes';
import { protocolChoices } from '@/src/lib/doses/form/choices';
import { nameOf } from '@/src/lib/schedule/protocols';

/** The protocol that a dose belongs to: that of the reminder it completes, or one that is chosen. */
export function ProtocolRow({ slot: { values, reviewed, change }, review: { state, takenAt } }) {
  const [open, setOpen] = useState(false);
  const protocol = state.protocols.get(reviewed?.reminder?.protocolId ?? values.protocolId);
  return (
    <>
      <OpenRow
        icon="repeat-outline"
        title="Protocol"
        detail={protocol ? nameOf(state, protocol) : 'None'}
        onPress={() => setOpen(true)}
      />
      {open ? (
        <OptionSheet
          title="Protocol"
          options={protocolChoices(state, protocol?.id, takenAt)}
          value={protocol?.id ?? null}
          onChange={(id) => change((dose) => withProtocol(state, dose, id, takenAt))}
          onClose={() => setOpen(false)}
        />
      ) : null}
    </>
  );
}
