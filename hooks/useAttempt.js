import { useDialogs } from '@/context/dialogs';

/**
 * Gives `attempt(task, question?)`, which asks first if told to, and reports any failure. The
 * question's `failure` is the title of that report.
 */
export function useAttempt() {
  const { confirm, inform } = useDialogs();
  return async (task, question) => {
    if (question && !(await confirm({ destructive: true, ...question }))) return;
    try {
      await task();
    } catch ({ message }) {
      inform({ title: question?.failure ?? 'That did not work', message });
    }
  };
}
