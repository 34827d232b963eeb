import { useNavigation } from '@react-navigation/native';
import { useCountOnOffer } from '@/components/reminders/useCountOnOffer';
import { useAct } from '@/context/data';
import { describeDeleted, describeSaved } from '@/src/lib/doses/describe';
import { thud } from '@/src/services/haptics';
import { showAlert } from '@/src/services/push/alerts';
import { deleteDose, saveInjection } from '@/src/store/actions/doses';

/** Saving and deleting an injection. Each answers whether it did. */
export function useDoseActions() {
  const act = useAct();
  const navigation = useNavigation();
  const offerCountOn = useCountOnOffer();

  async function save(injection, options) {
    const { result } = await act(saveInjection, injection, { done: describeSaved, ...options });
    if (result?.startVial) navigation.navigate('StartVial', result.startVial);
    if (!result?.logs) return false;
    thud();
    for (const alert of result.alerts) showAlert(alert);
    if (result.isNew) offerCountOn(result.logs);
    return true;
  }

  async function remove(id) {
    const { ok, result } = await act(deleteDose, { id }, { done: describeDeleted });
    for (const alert of result?.alerts ?? []) showAlert(alert);
    return ok;
  }

  return { save, remove };
}
