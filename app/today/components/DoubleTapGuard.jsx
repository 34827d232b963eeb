import { createContext, useContext, useEffect, useMemo, useRef, useState } from 'react';
import { useStore } from '@/context/data';

const HOLD_MS = 500;

const GuardContext = createContext(null);

/** Gives {isHeld, guarded}. `guarded(answer)` is a press handler, and the hold lets go by itself. */
export const useDoubleTapGuard = () => useContext(GuardContext);

/** When one dose is answered the next slides under the thumb, so a double tap must not reach it. */
export function DoubleTapGuard({ children }) {
  const store = useStore();
  const [isHeld, setHeld] = useState(false);
  const isAnswering = useRef(false);

  // The hold starts with the save, so that both are drawn in one go.
  useEffect(() => store.subscribe(() => isAnswering.current && setHeld(true)), [store]);

  useEffect(() => {
    const timer = isHeld && setTimeout(setHeld, HOLD_MS, false);
    return () => clearTimeout(timer);
  }, [isHeld]);

  const guard = useMemo(() => {
    const guarded = (answer) => async () => {
      if (isAnswering.current) return;
      isAnswering.current = true;
      await answer().finally(() => (isAnswering.current = false));
    };
    return { isHeld, guarded };
  }, [isHeld]);

  return <GuardContext value={guard}>{children}</GuardContext>;
}
