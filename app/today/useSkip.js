import { useAct } from '@/context/data';
import { skipReminder } from '@/src/store/actions/reminders';

/** Gives `skip(reminder)`, which records a skip and offers Undo. */
export function useSkip() {
  const act = useAct();
  return (reminder) => act(skipReminder, reminder, { done: 'Skipped' });
}
