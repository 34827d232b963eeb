import { createContext, useContext, useEffect, useMemo, useState } from 'react';

const HOLD_MS = 500;

const HeldContext = createContext(null);

/** Gives [isHeld, setHeld]. The hold lets go by itself. */
export const useHold = () => useContext(HeldContext);

/** When one dose is answered the next slides under the thumb, so a double tap must not reach it. */
export function DoubleTapGuard({ children }) {
  const [isHeld, setHeld] = useState(false);
  const hold = useMemo(() => [isHeld, setHeld], [isHeld]);

  useEffect(() => {
    const timer = isHeld && setTimeout(setHeld, HOLD_MS, false);
    return () => clearTimeout(timer);
  }, [isHeld]);

  return <HeldContext value={hold}>{children}</HeldContext>;
}
