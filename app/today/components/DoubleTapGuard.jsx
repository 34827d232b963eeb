import { createContext, useCallback, useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from '@/context/data';

const HOLD_MS = 500;

const GuardContext = createContext(null);

/** Gives `guarded(answer)`, a press handler that does nothing just after another answer. */
export const useDoubleTapGuard = () => useContext(GuardContext);

/** When one dose is answered the next thing slides under the thumb, out of a double tap's reach. */
export function DoubleTapGuard({ children }) {
  const store = useStore();
  const [isHeld, setHeld] = useState(false);
  const busy = useRef({ isAnswering: false, isHeld: false }).current;

  useEffect(() => {
    let timer;
    const hold = (holds) => setHeld((busy.isHeld = holds));
    // The hold starts with the save, so that both are drawn in one go.
    const stop = store.subscribe(() => {
      if (!busy.isAnswering || busy.isHeld) return;
      hold(true);
      timer = setTimeout(hold, HOLD_MS, false);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [store, busy]);

  const guarded = useCallback(
    (answer) => async () => {
      if (busy.isAnswering || busy.isHeld) return;
      busy.isAnswering = true;
      await answer().finally(() => (busy.isAnswering = false));
    },
    [busy],
  );

  return (
    <GuardContext value={guarded}>
      {children}
      {isHeld ? <View collapsable={false} style={styles.shield} /> : null}
    </GuardContext>
  );
}

const styles = StyleSheet.create({ shield: { position: 'absolute', inset: 0, zIndex: 1 } });
