import { useEffect } from 'react';
import { useStore } from '@/context/data';
import { onTimePassing } from '@/src/services/clock';
import { showAlert, syncAlerts } from '@/src/services/push/alerts';
import { upkeep } from '@/src/store/actions/upkeep';
import { raiseVialAlerts } from '@/src/store/actions/vial-alerts';

// Long enough for the screen to draw first, and for a burst of changes to be synced once.
const SETTLE_MS = 200;

// An action that touches reminders runs upkeep itself. A restore, which replaces all, does not.
const wasReplaced = (before, after) =>
  Object.keys(after).every((key) => before[key] !== after[key]);

/** Keeps reminders and notifications in step with the clock and with the saved data. */
export function useUpkeep(enabled) {
  const store = useStore();
  useEffect(() => {
    if (!enabled) return undefined;
    let timer;
    let seen = store.getState();
    // A failed write changes nothing, and the next minute or change tries again.
    const attempt = (action, input) => store.run(action, input).catch(() => {});

    async function catchUp() {
      clearTimeout(timer);
      const before = seen;
      seen = store.getState();
      if (wasReplaced(before, seen)) await attempt(upkeep);
      else (await attempt(raiseVialAlerts, { before }))?.forEach(showAlert);
      syncAlerts(store.getState);
    }

    function catchUpSoon() {
      clearTimeout(timer);
      timer = setTimeout(catchUp, SETTLE_MS);
    }

    const tend = () => attempt(upkeep).then(catchUp);
    const stops = [onTimePassing(tend), store.subscribe(catchUpSoon), () => clearTimeout(timer)];
    tend();
    return () => stops.forEach((stop) => stop());
  }, [store, enabled]);
}
