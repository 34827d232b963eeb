import { onTimePassing } from '../clock';
import { mayBeLate } from './exact-alarms';
import { ALERTS_WHEN_CLOSED, permission } from './local';

const watchers = new Set();

async function findObstacle() {
  const status = await permission();
  if (status !== 'granted') return status;
  if (await mayBeLate()) return 'inexact';
  return ALERTS_WHEN_CLOSED ? null : 'page-only';
}

/** Tells the watchers again, after the user has answered a prompt or come back from a setting. */
export const recheckObstacle = () => watchers.forEach((check) => check());

/**
 * Keeps telling the listener what stands between a reminder and its alert: 'undetermined' or
 * 'denied' for the permission, 'inexact', 'page-only', or null for nothing.
 */
export function watchObstacle(listener) {
  const check = () => findObstacle().then(listener);
  const stopClock = onTimePassing(check);
  watchers.add(check);
  check();
  return () => {
    watchers.delete(check);
    stopClock();
  };
}
