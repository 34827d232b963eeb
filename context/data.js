import { createContext, useCallback, useContext } from 'react';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { Refusal } from '@/src/lib/refusal';
import { FailedSave, UnreadableData } from '@/src/store/errors';
import { useDialogs } from './dialogs';

export const StoreContext = createContext(null);

export const useStore = () => useContext(StoreContext);

const everything = (state) => state;

/** The saved data, or the part that `select` picks. It must pick, not build, what it returns. */
export function useData(select = everything) {
  const store = useStore();
  return useWhileFocused(store.subscribe, () => select(store.getState()));
}

const EXPLAINED = [Refusal, FailedSave, UnreadableData];

/** Gives `act(action, input)`, which answers {ok, result} and tells the user of any failure. */
export function useAct() {
  const store = useStore();
  const { inform } = useDialogs();
  return useCallback(
    async (action, input) => {
      try {
        return { ok: true, result: await store.run(action, input) };
      } catch (error) {
        const explained = EXPLAINED.some((kind) => error instanceof kind);
        const message = explained ? error.message : `Something went wrong: ${error.message}`;
        inform({ title: 'Not saved', message });
        return { ok: false };
      }
    },
    [store, inform],
  );
}
