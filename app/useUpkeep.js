import { useEffect } from 'react';
import { useStore } from '@/context/data';
import { onTimePassing } from '@/src/services/clock';
import { syncAlerts } from '@/src/services/push/alerts';
import { upkeep } from '@/src/store/actions/upkeep';

// Long enough for the screen to draw first, and for a burst of changes to be synced once.
const SETTLE_MS = 200;

/** Keeps reminders and notifications in step with the clock and with the saved data. */
export function useUpkeep(enabled) {
  const store = useStore();
  useEffect(() => {
    if (!enabled) return undefined;
    let timer;
    // A failed write changes nothing, and the next minute tries again.
    const tend = () =>
      store
        .run(upkeep)
        .catch(() => {})
        .then(() => syncAlerts(store.getState));
    const tendSoon = () => {
      clearTimeout(timer);
      timer = setTimeout(tend, SETTLE_MS);
    };
    const stops = [onTimePassing(tend), store.subscribe(tendSoon), () => clearTimeout(timer)];
    tend();
    return () => stops.forEach((stop) => stop());
  }, [store, enabled]);
}
