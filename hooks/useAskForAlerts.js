import { useStore } from '@/context/data';
import { activeProtocols } from '@/src/lib/schedule/protocols';
import { allowAlerts } from '@/src/services/push/alerts';

/**
 * Gives a function to call once a new protocol is saved. The first one brings up the system's
 * prompt, which the system leaves out if the user has already answered it for good.
 */
export function useAskForAlerts() {
  const store = useStore();
  return () => {
    if (activeProtocols(store.getState()).length === 1) allowAlerts(store.getState);
  };
}
