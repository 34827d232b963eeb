import { useAct } from '@/context/data';
import { skipReminder } from '@/src/store/actions/reminders';

/** Gives `skip(reminders)`, which records a skip of them all and offers Undo. */
export function useSkip() {
  const act = useAct();
  return (reminders) =>
    act(skipReminder, { ids: reminders.map(({ id }) => id) }, { done: 'Skipped' });
}
