import { deleteById } from '../db/rows.js';
import { leaseDuePushes, retryLater } from './queue.js';

const DEAD_TOKEN = /Requested entity was not found|Unregistered/;

const toNotification = (push, platform, iosBundleId) => ({
  notif_id: push.id,
  tokens: [push.deviceId],
  // On Android a topic would mean a broadcast.
  ...(platform === 'ios' ? { platform: 1, topic: iosBundleId } : { platform: 2 }),
  title: push.title,
  message: push.body,
  data: { body: { postId: push.postId } },
});

/** Answers each failure's reason by push id: gorush says 200 even when delivery fails. */
async function send(relayUrl, notifications) {
  const response = await fetch(`${relayUrl.replace(/\/$/, '')}/api/push`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ notifications }),
    signal: AbortSignal.timeout(20_000),
  });
  if (!response.ok) throw new Error(`The push relay answered ${response.status}.`);
  const { logs } = await response.json();
  const failures = (logs ?? []).filter(({ type }) => type === 'failed-push');
  return new Map(failures.map((entry) => [entry.notif_id, entry.error]));
}

export async function relayDuePushes(db, { pushRelayUrl, iosBundleId }) {
  const pushes = await leaseDuePushes(db);
  if (pushes.length === 0) return;
  const deviceIds = pushes.map((push) => push.deviceId);
  const devices = await db.selectFrom('devices').selectAll().where('id', 'in', deviceIds).execute();
  const platforms = new Map(devices.map(({ id, platform }) => [id, platform]));
  const notifications = pushes
    .filter((push) => platforms.has(push.deviceId))
    .map((push) => toNotification(push, platforms.get(push.deviceId), iosBundleId));
  const failures = await send(pushRelayUrl, notifications).catch(async (error) => {
    for (const push of pushes) await retryLater(db, push);
    throw error;
  });
  for (const push of pushes) {
    if (!failures.has(push.id)) await deleteById(db, 'pushes', push.id);
    else if (DEAD_TOKEN.test(failures.get(push.id))) await deleteById(db, 'devices', push.deviceId);
    else await retryLater(db, push);
  }
}
