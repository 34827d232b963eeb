import { AppState } from 'react-native';
import { plannedAlerts } from '@/src/lib/alerts/plan';
import { GRACE } from '@/src/lib/schedule/agenda';
import { NEEDS_EXACT_ALARMS, openExactAlarmSetting } from './exact-alarms';
import { cancel, permission, prepare, requestPermission, schedule, scheduledIds } from './local';
import { recheckObstacle } from './obstacle';

let queue = Promise.resolve();

// A force stop on Android clears the alarms but not the list of them, so each run sets its own.
const setInThisRun = new Set();

// An alarm set before exact ones were allowed stays inexact, and that is done outside the app.
if (NEEDS_EXACT_ALARMS) AppState.addEventListener('change', () => setInThisRun.clear());

// Tracking never waits on an alert or fails with one, and the next sync tries again.
const inTurn = (task) => (queue = queue.then(task).catch(() => {}));

const allowed = async () => (await permission()) === 'granted';
const idsOf = (alerts) => alerts.map(({ id }) => id);

async function set(alert) {
  await schedule(alert);
  setInThisRun.add(alert.id);
}

function unset(id) {
  setInThisRun.delete(id);
  return cancel(id);
}

/** Android may deliver an alert an hour late, so one that is past stays while it is still true. */
function staleAmong(unwanted, state, now) {
  if (!unwanted.length) return unwanted;
  const awaited = idsOf(plannedAlerts(state, now - GRACE).filter(({ at }) => at <= now));
  return unwanted.filter((id) => !awaited.includes(id));
}

/** Makes what the system has scheduled match the saved data. */
export const syncAlerts = (getState) =>
  inTurn(async () => {
    const [scheduled, granted] = await Promise.all([scheduledIds(), allowed()]);
    const [state, now] = [getState(), Date.now()];
    const wanted = granted ? plannedAlerts(state, now) : [];
    const wantedIds = idsOf(wanted);
    const unwanted = scheduled.filter((id) => !wantedIds.includes(id));
    const missing = wanted.filter(({ id }) => !scheduled.includes(id) || !setInThisRun.has(id));
    await Promise.allSettled(staleAmong(unwanted, state, now).map(unset));
    if (missing.length) await prepare();
    await Promise.allSettled(missing.map(set));
  });

/** Asks the user to allow notifications, and schedules them if they do. */
export async function allowAlerts(getState) {
  await requestPermission().catch(() => {});
  recheckObstacle();
  await syncAlerts(getState);
}

/** Opens Android's setting, and then sets each alarm again, as an exact one if that was allowed. */
export async function allowExactAlarms(getState) {
  await openExactAlarmSetting();
  recheckObstacle();
  setInThisRun.clear();
  await syncAlerts(getState);
}

export const showAlert = (alert) =>
  inTurn(async () => {
    if (!(await allowed())) return;
    await prepare();
    await schedule(alert);
  });
