import { useAct } from '@/context/data';
import { useDialogs } from '@/context/dialogs';
import { useToast } from '@/context/toast';
import { writeTyped } from '@/src/lib/numbers/write';
import { writeLeft } from '@/src/lib/vials/describe';
import { factLine } from '@/src/lib/words';
import { thud } from '@/src/services/haptics';
import { showAlert } from '@/src/services/push/alerts';
import { deleteDose, saveDose, undoDose } from '@/src/store/actions/doses';

/** Saving and deleting a dose, with their questions and Undo. `save` answers whether it did. */
export function useDoseActions() {
  const act = useAct();
  const { confirm } = useDialogs();
  const toast = useToast();

  const announce = (text, undo) =>
    toast({ text, action: { title: 'Undo', onPress: () => act(undoDose, undo) } });

  async function save(draft, confirmed = []) {
    const { ok, result } = await act(saveDose, { ...draft, confirmed });
    if (!ok) return false;
    const { question, log, vial, alert, undo } = result;
    if (question) {
      const agreed = await confirm({ ...question, action: 'Log anyway' });
      return agreed && save(draft, [...confirmed, question.code]);
    }
    thud();
    if (alert) showAlert(alert);
    const stock = vial && (log.deducted ? `${writeLeft(vial)} left` : 'not deducted');
    announce(factLine(`Saved ${writeTyped(log.amount, log.unit)}`, stock), undo);
    return true;
  }

  async function remove(id) {
    const { ok, result } = await act(deleteDose, { id });
    if (ok) announce('Dose deleted', result.undo);
  }

  return { save, remove };
}
