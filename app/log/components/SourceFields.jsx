import { useNavigation } from '@react-navigation/native';
import { PeptidePicker } from '@/components/peptides/PeptidePicker';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Select } from '@/components/ui/Select';
import { useStore } from '@/context/data';
import { fill } from '@/hooks/useSchemaForm';
import { protocolChoices, vialChoices } from '@/src/lib/doses/choices';
import { afterPeptideChange, afterProtocolChange } from '@/src/lib/doses/form-changes';
import { writeTyped } from '@/src/lib/numbers/write';
import { sealedVialsToStart } from '@/src/lib/vials/stock';

/** Which protocol and peptide a dose belongs to, and which vial it comes from. */
export function SourceFields({ form, state, draft, given, now }) {
  const navigation = useNavigation();
  const store = useStore();
  const protocols = protocolChoices(state, draft);
  const vials = vialChoices(state, draft, now);
  const sealed = draft.isEdit ? [] : sealedVialsToStart(state, draft.peptideId, now);

  // The picker may have just added the peptide, so these read the store afresh.
  const follow = (after) => () =>
    fill(form, after(store.getState(), form.getValues(), { draft, given, now }));

  function startSealed(vialId) {
    const stop = navigation.addListener('focus', () => {
      stop();
      const isStarted = store.getState().vials.get(vialId)?.state === 'in_use';
      if (isStarted) fill(form, { vialId });
    });
    navigation.navigate('StartVial', { vialId });
  }

  return (
    <>
      {protocols.length > 1 ? (
        <FormField
          as={Select}
          form={form}
          name="protocolId"
          label="Protocol"
          options={protocols}
          onChange={follow(afterProtocolChange)}
        />
      ) : null}
      <FormField
        as={PeptidePicker}
        withAbout
        form={form}
        name="peptideId"
        dosePart={form.watch('part')}
        onChange={follow(afterPeptideChange)}
      />
      {vials.length > 1 ? (
        <FormField as={Select} form={form} name="vialId" label="Vial" options={vials} />
      ) : null}
      {sealed.map(({ id, total, unit }) => (
        <Button
          key={id}
          title={`Start a sealed ${writeTyped(total, unit)} vial`}
          icon="flask-outline"
          onPress={() => startSealed(id)}
        />
      ))}
    </>
  );
}
