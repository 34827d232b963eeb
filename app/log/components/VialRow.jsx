import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { OpenRow } from '@/components/ui/OpenRow';
import { OptionSheet } from '@/components/ui/Select';
import { useStore } from '@/context/data';
import { sealedVialFor } from '@/src/lib/doses/due';
import { withVial } from '@/src/lib/doses/form/changes';
import { vialChoiceOf, vialChoices } from '@/src/lib/doses/form/choices';
import { describeSource } from '@/src/lib/doses/form/describe';
import { startParams } from '@/src/lib/doses/source';
import { writeTyped } from '@/src/lib/numbers/write';

function VialSheet({ dose, onChoose, onClose }) {
  const options = vialChoices(dose);
  return (
    <OptionSheet
      title="Vial"
      options={options}
      value={dose.mustChoose ? undefined : vialChoiceOf(dose.vial?.id, dose.secondVial?.id)}
      onChange={(value) => onChoose(options.find((option) => option.value === value).fields)}
      onClose={onClose}
    />
  );
}

/** The vial that a dose comes from, and the way to start a sealed one when it needs another. */
export function VialRow({ slot: { form, reviewed: dose, change } }) {
  const navigation = useNavigation();
  const store = useStore();
  const [open, setOpen] = useState(false);
  if (!dose) return null;
  const sealed = sealedVialFor(dose);

  function choose(fields) {
    change((values) => withVial(values, fields));
    if (store.getState().vials.get(fields.vialId)?.syringeId) form.setValue('syringeId', null);
  }

  function startSealed() {
    const params = startParams(dose, sealed);
    const stop = navigation.addListener('focus', () => {
      stop();
      const { vialId } = params;
      if (store.getState().vials.get(vialId)?.state === 'in_use') choose({ vialId });
    });
    navigation.navigate('StartVial', params);
  }

  return (
    <>
      <OpenRow
        icon="flask-outline"
        title="Vial"
        detail={describeSource(dose)}
        tone={dose.mustChoose ? 'caution' : undefined}
        onPress={() => setOpen(true)}
        note={
          sealed && (
            <Button
              title={`Start a sealed ${writeTyped(sealed.total, sealed.unit)} vial`}
              onPress={startSealed}
            />
          )
        }
      />
      {open ? <VialSheet dose={dose} onChoose={choose} onClose={() => setOpen(false)} /> : null}
    </>
  );
}
