import { useEffect } from 'react';

/** While `hasChanges`, the browser asks before the page is closed or reloaded. */
export function useWarnOnUnload(hasChanges) {
  useEffect(() => {
    if (!hasChanges) return undefined;
    const ask = (event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [hasChanges]);
}
