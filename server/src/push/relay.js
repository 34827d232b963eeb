import { deleteById } from '../db/rows.js';
import { leaseDuePushes, markRelayed, retryLater } from './queue.js';

const DEAD_TOKEN = /Requested entity was not found|NotRegistered|Unregistered/;
const TIMEOUT_MS = 20_000;

const toNotification = (push, platform, iosBundleId) => ({
  notif_id: push.id,
  tokens: [push.deviceId],
  // An iOS push is silent unless it names a sound. On Android a topic would mean a broadcast.
  ...(platform === 'ios' ? { platform: 1, topic: iosBundleId, sound: 'default' } : { platform: 2 }),
  title: push.title,
  message: push.body,
  data: { body: { postId: push.postId } },
});

/** Answers each failure's reason by push id: gorush says 200 even when delivery fails. */
async function send(pushes, platform, { pushEndpoint, iosBundleId }) {
  const notifications = pushes.map((push) => toNotification(push, platform, iosBundleId));
  const response = await fetch(pushEndpoint, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ notifications }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`it answered ${response.status}`);
  const { counts, logs } = await response.json();
  if (counts === 0) throw new Error(`it is not set up for ${platform}`);
  const failures = (logs ?? []).filter(({ type }) => type === 'failed-push');
  return new Map(failures.map((entry) => [entry.notif_id, entry.error]));
}

/** Sends one platform's pushes, and answers why any of them has to be tried again. */
async function deliver(db, pushes, platform, config) {
  if (pushes.length === 0) return [];
  const failures = await send(pushes, platform, config).catch(
    (error) => new Map(pushes.map(({ id }) => [id, error.cause?.message || error.message])),
  );
  for (const push of pushes) {
    if (!failures.has(push.id)) await markRelayed(db, push);
    else if (DEAD_TOKEN.test(failures.get(push.id))) await deleteById(db, 'devices', push.deviceId);
    else await retryLater(db, push);
  }
  return [...failures.values()].filter((reason) => !DEAD_TOKEN.test(reason));
}

export async function relayDuePushes(db, config) {
  const pushes = await leaseDuePushes(db);
  if (pushes.length === 0) return;
  const deviceIds = pushes.map((push) => push.deviceId);
  const devices = await db.selectFrom('devices').selectAll().where('id', 'in', deviceIds).execute();
  const platforms = new Map(devices.map(({ id, platform }) => [id, platform]));
  // gorush drops a platform that it has no credentials for, and only its count shows that.
  const reasons = await Promise.all(
    ['ios', 'android'].map((platform) => {
      const batch = pushes.filter((push) => platforms.get(push.deviceId) === platform);
      return deliver(db, batch, platform, config);
    }),
  );
  const causes = [...new Set(reasons.flat())];
  if (causes.length > 0) throw new Error(`The push relay failed: ${causes.join('; ')}.`);
}
