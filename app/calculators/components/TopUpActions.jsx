import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAct } from '@/context/data';
import { useDialogs } from '@/context/dialogs';
import { useToast } from '@/context/toast';
import { strengthQuestion } from '@/src/lib/vials/questions';
import { removeTopUp, topUpVial } from '@/src/store/actions/vials';
import { useOpenLog } from '../useOpenLog';
import { LogButton } from './LogButton';

/** A saved vial takes the top-up first, so that a dose is never logged at a strength it lacks. */
export function TopUpActions({ answer, saved, onSaved }) {
  const act = useAct();
  const toast = useToast();
  const { confirm } = useDialogs();
  const openLog = useOpenLog();
  const { mix, addedMl, plan } = answer;

  async function save() {
    const { message } = strengthQuestion(saved.vial, mix.concentration);
    if (!(await confirm({ title: 'Top up this vial?', message, action: 'Top up' }))) return;
    const { ok, result } = await act(topUpVial, { vialId: saved.vial.id, addedMl });
    if (!ok) return;
    const undo = { title: 'Undo', onPress: () => act(removeTopUp, result) };
    toast({ text: `${saved.peptide.name} topped up`, action: undo });
    onSaved();
  }

  return saved ? (
    <Button
      title="Save to vial"
      icon="flask-outline"
      kind="primary"
      disabled={!mix}
      onPress={save}
    />
  ) : (
    <>
      <LogButton plan={plan} onPress={() => openLog({ plan })} />
      <Text variant="caption" tone="muted" centred>
        To save a top-up, start from a vial in your inventory.
      </Text>
    </>
  );
}
