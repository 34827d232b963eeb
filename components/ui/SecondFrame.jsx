import { startTransition, useEffect, useState } from 'react';

/** False for a component's first frame, and true from then on. */
export function useIsPastFirstFrame() {
  const [isPast, setPast] = useState(false);
  // Not a deferred value, which React starts on at once, ahead of that frame.
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setPast(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isPast;
}

/**
 * Draws its children a frame after the rest of a screen that has just opened, so that what is slow
 * or out of sight does not hold it back. From then on they are never behind.
 */
export function SecondFrame({ children }) {
  return useIsPastFirstFrame() ? children : null;
}
