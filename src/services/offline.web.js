const WORKER = '/offline-worker.js';

// Browsers offer workers only on HTTPS and localhost, and the development server builds none.
const workers = __DEV__ ? undefined : navigator.serviceWorker;

const takeOver = (worker) => worker.postMessage({ type: 'SKIP_WAITING' });

/**
 * Switches to a version that an earlier visit downloaded. A new worker drops the files of the old
 * version, so every open tab reloads when one takes over.
 */
export async function finishUpdate() {
  if (!workers) return;
  let isServed = Boolean(workers.controller);
  workers.addEventListener('controllerchange', () => {
    if (isServed) window.location.reload();
    isServed = true;
  });
  const waiting = (await workers.getRegistration('/'))?.waiting;
  if (waiting) takeOver(waiting);
}

/** Stores the app for use offline. `onUpdate(apply)` is called once a new version is ready. */
export async function keepOffline(onUpdate) {
  if (!workers) return;
  const registration = await workers.register(WORKER);
  function watch(worker) {
    worker?.addEventListener('statechange', () => {
      if (worker.state === 'installed' && registration.active) onUpdate(() => takeOver(worker));
    });
  }
  // The browser's own check can finish between the start and now.
  if (registration.waiting && registration.active) onUpdate(() => takeOver(registration.waiting));
  watch(registration.installing);
  registration.addEventListener('updatefound', () => watch(registration.installing));
}

/** Asks the browser not to evict the records when the disk runs low. */
export const keepData = async () => navigator.storage?.persist();
