import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { OptionSheet } from '@/components/ui/Select';
import { vialOptions } from '@/src/lib/calculators/stocked-vials';

/** Offers to fill a calculator from one of these saved vials; absent while there are none. */
export function VialChooser({ vials, label, onChoose }) {
  const [open, setOpen] = useState(false);
  if (!vials.length) return null;
  return (
    <>
      <Button
        title="Use a vial"
        label={label}
        icon="flask-outline"
        kind="quiet"
        onPress={() => setOpen(true)}
      />
      {open ? (
        <OptionSheet
          title="Your vials"
          options={vialOptions(vials)}
          onChange={onChoose}
          onClose={() => setOpen(false)}
        />
      ) : null}
    </>
  );
}
