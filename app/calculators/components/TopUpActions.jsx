import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAct } from '@/context/data';
import { topUpVial } from '@/src/store/actions/vial-contents';
import { useOpenLog } from '../useOpenLog';
import { LogButton } from './LogButton';

/** A saved vial takes the top-up first, so that a dose is never logged at a strength it lacks. */
export function TopUpActions({ answer, stocked, confirmed, onSaved }) {
  const act = useAct();
  const openLog = useOpenLog();
  const { addedMl, plan } = answer;

  async function save() {
    const input = { vialId: stocked.vial.id, addedMl, answers: confirmed };
    const { ok } = await act(topUpVial, input, { done: `${stocked.peptide.name} topped up` });
    if (ok) onSaved();
  }

  return stocked ? (
    <Button
      title="Save to vial"
      icon="flask-outline"
      kind="primary"
      disabled={!addedMl}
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
