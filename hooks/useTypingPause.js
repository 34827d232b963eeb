import { useState, useSyncExternalStore } from 'react';

/* "25" may be on its way to "2500", so what finds fault with a figure waits for a pause. */

const PAUSE_MS = 700;

const listeners = new Set();
let timer = null;

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function pause() {
  timer = null;
  for (const listener of listeners) listener();
}

/** Notes a change to a field's text. One that no single key could make is a paste, and complete. */
export function noteTyping(before, after) {
  const isKey = after.length <= 1 || Math.abs(after.length - before.length) === 1;
  clearTimeout(timer);
  if (isKey) timer = setTimeout(pause, PAUSE_MS);
  else pause();
}

/** True from the first pause in the typing, for as long as something `isWanted`. */
export function useTypingPause(isWanted = true) {
  const [wasShown, setWasShown] = useState(false);
  const isHeldBack = useSyncExternalStore(subscribe, () => isWanted && !wasShown && timer !== null);
  const isShown = isWanted && !isHeldBack;
  if (isShown !== wasShown) setWasShown(isShown);
  return isShown;
}
