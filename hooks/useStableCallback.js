import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that never changes identity and runs the latest `handler`, for a memoised child. */
export function useStableCallback(handler) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
}
