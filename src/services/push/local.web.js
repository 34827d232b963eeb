const LONGEST_TIMER_MS = 2 ** 31 - 1;

const timers = new Map();
const handlers = new Set();

export const PLATFORM_NOTE = 'In a browser, reminders can alert you only while this page is open.';

export const requestPermission = async () => window.Notification?.requestPermission();

export async function permission() {
  const status = window.Notification?.permission ?? 'denied';
  return status === 'default' ? 'undetermined' : status;
}

export const scheduledIds = async () => [...timers.keys()];

export async function cancel(id) {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

function show({ id, title, body, data }) {
  timers.delete(id);
  new Notification(title, { body, tag: id }).onclick = () => {
    window.focus();
    handlers.forEach((handler) => handler(data));
  };
}

export async function schedule(alert) {
  const delay = alert.at - Date.now();
  if (!alert.at) show(alert);
  else if (delay < LONGEST_TIMER_MS) timers.set(alert.id, setTimeout(show, delay, alert));
}

export function onOpen(handler) {
  handlers.add(handler);
  return () => handlers.delete(handler);
}
