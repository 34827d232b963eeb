import { GRACE } from '@/src/lib/schedule/agenda';
import { onTimePassing } from '../clock';
import { canSnooze, SNOOZE } from './snooze-button';

const waiting = new Map();
const handlers = new Set();

export const ALERTS_WHEN_CLOSED = false;

export const openSystemSettings = null;

export const requestPermission = async () => window.Notification?.requestPermission();

export async function permission() {
  const status = window.Notification?.permission ?? 'denied';
  return status === 'default' ? 'undetermined' : status;
}

export const scheduledIds = async () => [...waiting.keys()];

export const cancel = async (id) => void waiting.delete(id);

const opened = (data, press) =>
  handlers.forEach((handler) => handler(data, { snooze: press === SNOOZE.id }));

let registration;

/** The worker has a scope of its own, which leaves the pages to the one that serves them offline. */
async function startWorker() {
  const started = await navigator.serviceWorker.register('/alerts-worker.js', {
    scope: '/alerts/',
  });
  const worker = started.active ?? started.waiting ?? started.installing;
  while (!started.active && worker.state !== 'redundant') {
    await new Promise((resolve) => (worker.onstatechange = resolve));
  }
  return started;
}

/** Starts the worker ahead of the first alert, which may fall due with no network. */
export async function prepare() {
  registration ??= await startWorker().catch(() => null);
}

function showByWorker(alert) {
  const { id, title, body, data } = alert;
  const actions = canSnooze(alert) ? [{ action: SNOOZE.id, title: SNOOZE.title }] : [];
  return registration.showNotification(title, { body, tag: id, data, actions });
}

async function show(alert) {
  // Only a worker's notification can have a button.
  if (registration && canSnooze(alert) && Notification.maxActions) return showByWorker(alert);
  const { id, title, body, data } = alert;
  try {
    new Notification(title, { body, tag: id, data }).onclick = () => {
      window.focus();
      opened(data);
    };
  } catch {
    // A phone's browser shows a notification only through a worker.
    await showByWorker(alert);
  }
}

navigator.serviceWorker?.addEventListener('message', ({ data: message }) => {
  if (message.alertData) opened(message.alertData, message.press);
});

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
