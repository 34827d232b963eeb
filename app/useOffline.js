import { useEffect } from 'react';
import { useToast } from '@/context/toast';
import { finishUpdate, keepData, keepOffline } from '@/src/services/offline';

// The worker fetches every file of the app, which must not compete with the first screen.
const HEAD_START_MS = 1000;

// With no network, or where the browser refuses, the app runs as it is and the next start asks again.
const carryOn = () => {};

/** Keeps a browser's copy of the app and of its records on the device, and up to date. */
export function useOffline({ ready, hasData }) {
  const toast = useToast();

  useEffect(() => {
    finishUpdate().catch(carryOn);
  }, []);

  useEffect(() => {
    if (!ready) return undefined;
    // It never takes the place of a toast that still offers Undo. The next start updates anyway.
    const offer = (onPress) =>
      toast(
        (showing) =>
          showing ?? { text: 'A new version is ready', action: { title: 'Update', onPress } },
      );
    const timer = setTimeout(() => keepOffline(offer).catch(carryOn), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [ready, toast]);

  useEffect(() => {
    if (hasData) keepData().catch(carryOn);
  }, [hasData]);
}
