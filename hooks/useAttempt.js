import { useDialogs } from '@/context/dialogs';

/** Gives `attempt(task, question?)`, which asks first if told to, and reports any failure. */
export function useAttempt() {
  const { confirm, inform } = useDialogs();
  return async (task, question) => {
    if (question && !(await confirm({ destructive: true, ...question }))) return;
    try {
      await task();
    } catch ({ status, message }) {
      // A 401 has already returned the member to Sign in.
      if (status !== 401) inform({ title: 'That did not work', message });
    }
  };
}
