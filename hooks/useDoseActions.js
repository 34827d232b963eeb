import { useAct } from '@/context/data';
import { useDialogs } from '@/context/dialogs';
import { useToast } from '@/context/toast';
import { writeDose } from '@/src/lib/doses/describe';
import { writeLeft, writeVialStrength } from '@/src/lib/vials/describe';
import { factLine } from '@/src/lib/words';
import { thud } from '@/src/services/haptics';
import { showAlert } from '@/src/services/push/alerts';
import { deleteDose, saveDose, undoDose } from '@/src/store/actions/doses';

/** Saving and deleting a dose, with their questions and Undo. `save` answers whether it did. */
export function useDoseActions() {
  const act = useAct();
  const { confirm } = useDialogs();
  const toast = useToast();

  function announce(outcome, { log, vial, remixed, undo }) {
    const text = factLine(
      outcome,
      vial && (log.deducted ? `${writeLeft(vial)} left` : 'not deducted'),
      remixed && `the topped-up vial is now ${writeVialStrength(remixed)}`,
    );
    toast({ text, action: { title: 'Undo', onPress: () => act(undoDose, undo) } });
  }

  async function save(draft, confirmed = []) {
    const { ok, result } = await act(saveDose, { ...draft, confirmed });
    if (!ok) return false;
    const { question, log, peptide, alert } = result;
    if (question) {
      const agreed = await confirm({ ...question, action: 'Log anyway' });
      return agreed && save(draft, [...confirmed, question.code]);
    }
    thud();
    if (alert) showAlert(alert);
    announce(`Saved ${writeDose(log, peptide)}`, result);
    return true;
  }

  async function remove(id) {
    const { ok, result } = await act(deleteDose, { id });
    if (ok) announce('Dose deleted', result);
  }

  return { save, remove };
}
