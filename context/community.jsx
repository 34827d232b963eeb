import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import {
  getSession,
  loadSession,
  onSessionChange,
  reloadSession,
} from '@/src/services/community/session';
import { onOtherTabWrite } from '@/src/services/other-tabs';

// A failed call shows Retry at once, and a list moves only when the member asks it to.
const QUERIES = { retry: false, networkMode: 'always', refetchOnWindowFocus: false };

/** {token, user}; null when signed out, and undefined until it has been loaded. */
export const useSession = () => useSyncExternalStore(onSessionChange, getSession);

/** Holds what the backend has sent, for as long as one member is signed in. */
export function CommunityProvider({ children }) {
  const [cache] = useState(() => new QueryClient({ defaultOptions: { queries: QUERIES } }));

  useEffect(() => {
    const forget = () => cache.clear();
    const stops = [onSessionChange(forget), onOtherTabWrite(reloadSession), forget];
    loadSession();
    return () => stops.forEach((stop) => stop());
  }, [cache]);

  return <QueryClientProvider client={cache}>{children}</QueryClientProvider>;
}
