import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { getSession, onSessionChange } from '@/src/services/community/session';

// A failed call shows Retry at once, and a list moves only when the member asks it to.
const QUERIES = { retry: false, networkMode: 'always', refetchOnWindowFocus: false };

let cache;

/** What the backend has sent to the member who is signed in. It is made on first use. */
export const communityCache = () =>
  (cache ??= new QueryClient({ defaultOptions: { queries: QUERIES } }));

/** {token, user}; null when signed out, and undefined until it has been loaded. */
export const useSession = () => useSyncExternalStore(onSessionChange, getSession);

/** Each part that queries the backend wraps itself in this, so tracking never loads the cache. */
export const CommunityProvider = ({ children }) => (
  <QueryClientProvider client={communityCache()}>{children}</QueryClientProvider>
);
