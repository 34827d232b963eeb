import { createContext, useCallback, useContext } from 'react';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { Question } from '@/src/lib/questions';
import { Refusal } from '@/src/lib/refusal';
import { undoChange } from '@/src/store/actions/undo';
import { FailedSave, UnreadableData } from '@/src/store/errors';
import { useDialogs } from './dialogs';
import { useToast } from './toast';

export const StoreContext = createContext(null);

export const useStore = () => useContext(StoreContext);

const everything = (state) => state;

/** The saved data, or the part that `select` picks. It must pick, not build, what it returns. */
export function useData(select = everything) {
  const store = useStore();
  return useWhileFocused(store.subscribe, () => select(store.getState()));
}

const EXPLAINED = [Refusal, FailedSave, UnreadableData];

const explain = (error) =>
  EXPLAINED.some((kind) => error instanceof kind)
    ? error.message
    : `Something went wrong: ${error.message}`;

/**
 * Gives `act(action, input, {form?, done?})`, which answers {ok, result}. It puts the action's
 * questions to the user and tells them of any failure, beside its field if `form` has that field.
 * `done` is the text, or a function from the result to the text, of a toast that offers Undo.
 */
export function useAct() {
  const store = useStore();
  const { choose, inform } = useDialogs();
  const toast = useToast();

  return useCallback(
    async function act(action, input, options = {}) {
      const { form, done } = options;
      try {
        const { result, undo } = await store.commit(action, input);
        const text = undo && (typeof done === 'function' ? done(result) : done);
        if (text) toast({ text, action: { title: 'Undo', onPress: () => act(undoChange, undo) } });
        return { ok: true, result };
      } catch (error) {
        if (error instanceof Question) {
          const answer = await choose(error);
          if (answer === undefined) return { ok: false };
          const answers = { ...input?.answers, [error.code]: answer };
          return act(action, { ...input, answers }, options);
        }
        if (form && error.field) {
          form.setError(error.field, { message: error.message });
          toast({ text: error.message });
        } else inform({ title: 'Not saved', message: explain(error) });
        return { ok: false };
      }
    },
    [store, choose, inform, toast],
  );
}
