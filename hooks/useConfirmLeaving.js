import { useDialogs } from '@/context/dialogs';
import { useWarnOnUnload } from './useWarnOnUnload';

const QUESTION = {
  title: 'Leave without saving?',
  message: 'What you entered here will be lost.',
  action: 'Leave',
  cancel: 'Keep editing',
  destructive: true,
};

/** Gives a function that answers whether a form may close. It asks if the form has changes. */
export function useConfirmLeaving({ formState: { isDirty } }) {
  const { confirm } = useDialogs();
  useWarnOnUnload(isDirty);
  return async () => !isDirty || confirm(QUESTION);
}
