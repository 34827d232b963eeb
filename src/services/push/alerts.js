import { plannedAlerts } from '../../lib/alerts/plan';
import { MINUTE } from '../../lib/time/days';
import { cancel, permission, schedule, scheduledIds } from './local';

let queue = Promise.resolve();

// Tracking never waits on an alert or fails with one, and the next sync tries again.
const inTurn = (task) => (queue = queue.then(task).catch(() => {}));

const allowed = async () => (await permission()) === 'granted';

// Ids start with their instant. One that has just come due may not have been delivered yet.
const isArriving = (id, now) => parseInt(id, 10) <= now && parseInt(id, 10) > now - MINUTE;

/** Makes what the system has scheduled match the saved data. */
export const syncAlerts = (getState) =>
  inTurn(async () => {
    const [scheduled, granted] = await Promise.all([scheduledIds(), allowed()]);
    const now = Date.now();
    const wanted = granted ? plannedAlerts(getState(), now) : [];
    const stale = scheduled.filter(
      (id) => !isArriving(id, now) && !wanted.some((alert) => alert.id === id),
    );
    await Promise.all(stale.map(cancel));
    await Promise.all(wanted.filter(({ id }) => !scheduled.includes(id)).map(schedule));
  });

export const showAlert = (alert) => inTurn(async () => (await allowed()) && schedule(alert));
