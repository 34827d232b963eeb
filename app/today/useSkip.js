import { useAct } from '@/context/data';
import { useToast } from '@/context/toast';
import { reopenReminder, skipReminder } from '@/src/store/actions/reminders';

/** Gives `skip(reminder)`, which records a skip and offers Undo. */
export function useSkip() {
  const act = useAct();
  const toast = useToast();
  return async (reminder) => {
    if (!(await act(skipReminder, reminder)).ok) return;
    const onPress = () => act(reopenReminder, reminder);
    toast({ text: 'Skipped', action: { title: 'Undo', onPress } });
  };
}
