import { useSyncExternalStore } from 'react';
import { getSession, onSessionChange } from '@/src/services/community/session';

export const useSession = () => useSyncExternalStore(onSessionChange, getSession);
