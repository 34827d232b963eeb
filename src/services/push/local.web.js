import { GRACE } from '@/src/lib/schedule/agenda';
import { onTimePassing } from '../clock';

const WORKER = '/alerts-worker.js';

const waiting = new Map();
const handlers = new Set();

export const MAY_BE_LATE = false;

export const PLATFORM_NOTE = 'In a browser, reminders can alert you only while this page is open.';

export const openSystemSettings = null;

export const requestPermission = async () => window.Notification?.requestPermission();

export async function permission() {
  const status = window.Notification?.permission ?? 'denied';
  return status === 'default' ? 'undetermined' : status;
}

export const scheduledIds = async () => [...waiting.keys()];

export const cancel = async (id) => void waiting.delete(id);

const opened = (data) => handlers.forEach((handler) => handler(data));

async function show({ id, title, body, data }) {
  const options = { body, tag: id, data };
  try {
    new Notification(title, options).onclick = () => {
      window.focus();
      opened(data);
    };
  } catch {
    // Chrome on Android shows a notification only through a service worker.
    await navigator.serviceWorker.register(WORKER);
    await (await navigator.serviceWorker.ready).showNotification(title, options);
  }
}

navigator.serviceWorker?.addEventListener('message', ({ data }) => opened(data));

// The clock is read each minute, since a long timer stands still while the computer sleeps.
onTimePassing(() => {
  const now = Date.now();
  for (const alert of [...waiting.values()].filter(({ at }) => at <= now)) {
    waiting.delete(alert.id);
    if (now - alert.at < GRACE) show(alert).catch(() => {});
  }
});

/** Schedules an alert for its instant `at`, or with none shows it now. */
export async function schedule(alert) {
  if (alert.at) waiting.set(alert.id, alert);
  else await show(alert);
}

export function onOpen(handler) {
  handlers.add(handler);
  return () => handlers.delete(handler);
}
