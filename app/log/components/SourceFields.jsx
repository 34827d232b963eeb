import { useNavigation } from '@react-navigation/native';
import { PeptidePicker } from '@/components/peptides/PeptidePicker';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Select } from '@/components/ui/Select';
import { useStore } from '@/context/data';
import { doseEntry, vialChoiceFor } from '@/src/lib/doses/form';
import { vialChoices } from '@/src/lib/doses/vial-choices';
import { entryOf } from '@/src/lib/numbers/read';
import { openVials, vialsInUse } from '@/src/lib/vials/stock';

/** Which peptide a dose is, and which vial it comes from. */
export function SourceFields({ form, state, given, now }) {
  const navigation = useNavigation();
  const store = useStore();
  const values = form.getValues();
  const { peptideId } = values;
  const choices = vialChoices(state, values, now);
  const sealed =
    !vialsInUse(state, peptideId).length &&
    openVials(state).find((vial) => vial.peptideId === peptideId);

  function startSealed() {
    const stop = navigation.addListener('focus', () => {
      stop();
      form.setValue('vialId', vialChoiceFor(store.getState(), peptideId, given, now));
    });
    navigation.navigate('StartVial', { vialId: sealed.id });
  }

  function changePeptide(nextId, previousId) {
    const { parts } = store.getState().peptides.get(nextId);
    form.setValue('vialId', vialChoiceFor(state, nextId, given, now));
    if (!parts[values.part]) form.setValue('part', null);
    if (!previousId) return;
    // One peptide's dose says nothing about another's.
    form.setValues({
      ...doseEntry(null),
      iuPerMg: entryOf(null),
      protocolId: null,
      reminder: null,
    });
  }

  return (
    <>
      <FormField
        as={PeptidePicker}
        withAbout
        form={form}
        name="peptideId"
        onChange={changePeptide}
      />
      {choices.length > 1 ? (
        <FormField as={Select} form={form} name="vialId" label="Vial" options={choices} />
      ) : null}
      {sealed ? (
        <Button title="Start a sealed vial" icon="flask-outline" onPress={startSealed} />
      ) : null}
    </>
  );
}
