import { useAct } from '@/context/data';
import { writeDose } from '@/src/lib/draw/describe-dose';
import { writeLeft, writeVialStrength } from '@/src/lib/vials/describe';
import { factLine } from '@/src/lib/words';
import { thud } from '@/src/services/haptics';
import { showAlert } from '@/src/services/push/alerts';
import { deleteDose, saveDose } from '@/src/store/actions/doses';

const describeOutcome = (outcome, { log, vial, remixed }) =>
  factLine(
    outcome,
    vial && (log.deducted ? `${writeLeft(vial)} left` : 'not deducted'),
    remixed && `the topped-up vial is now ${writeVialStrength(remixed)}`,
  );

const describeSaved = (result) =>
  describeOutcome(`Saved ${writeDose(result.log, result.peptide)}`, result);

/** Saving and deleting a dose. `save` answers whether it did. */
export function useDoseActions() {
  const act = useAct();

  async function save(draft) {
    const { ok, result } = await act(saveDose, draft, { done: describeSaved });
    if (!ok) return false;
    thud();
    if (result.alert) showAlert(result.alert);
    return true;
  }

  const remove = (id) =>
    act(deleteDose, { id }, { done: (result) => describeOutcome('Dose deleted', result) });

  return { save, remove };
}
