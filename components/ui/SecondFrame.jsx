import { useDeferredValue } from 'react';

/** False for a component's first frame, and true from then on. */
export const useIsPastFirstFrame = () => useDeferredValue(true, false);

/**
 * Draws its children a frame after the rest of a screen that has just opened, so that what is slow
 * or out of sight does not hold it back. From then on they are never behind.
 */
export function SecondFrame({ children }) {
  return useIsPastFirstFrame() ? children : null;
}
