import { randomUUID } from 'node:crypto';
import { timestamp } from '../db/rows.js';

const LEASE_MS = 60_000;
// The most that gorush takes in one request, by default.
export const BATCH_SIZE = 100;
const MAX_ATTEMPTS = 8;
const FIRST_RETRY_MS = 5_000;

export async function queuePush(trx, actor, post, content) {
  if (actor.id === post.authorId) return;
  const devices = await trx
    .selectFrom('devices')
    .selectAll()
    .where('userId', '=', post.authorId)
    .execute();
  if (devices.length === 0) return;
  const now = timestamp();
  const rows = devices.map((device) => ({
    ...content,
    id: randomUUID(),
    deviceId: device.id,
    actorId: actor.id,
    postId: post.id,
    createdAt: now,
    leasedUntil: now,
    dueAt: device.platform === 'local' ? null : now,
  }));
  await trx.insertInto('pushes').values(rows).execute();
}

const PUSH_COLUMNS = ['id', 'title', 'body', 'postId', 'createdAt'];

const devicesOf = (db, userId) =>
  db.selectFrom('devices').select('id').where('userId', '=', userId);

/** A condition for the pushes of one of the member's devices that the relay is not sending. */
const waitFor = (db, userId, deviceId) => (where) =>
  where.and([
    where('deviceId', 'in', devicesOf(db, userId).where('id', '=', deviceId)),
    where('leasedUntil', '<=', timestamp()),
  ]);

/** Hands out the oldest pushes that the relay has not sent. Deleting as it reads gives each out once. */
export async function collectPushes(db, userId, deviceId) {
  const isWaiting = waitFor(db, userId, deviceId);
  const batch = db
    .selectFrom('pushes')
    .select('id')
    .where(isWaiting)
    .where('relayedAt', 'is', null)
    .orderBy('createdAt')
    .limit(BATCH_SIZE);
  const pushes = await db
    .deleteFrom('pushes')
    .where('id', 'in', batch)
    .where(isWaiting)
    .returning(PUSH_COLUMNS)
    .execute();
  return pushes.sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}

/** Lists the latest pushes, oldest first. They stay until confirmed, and are no longer relayed. */
export async function listPushes(db, userId, deviceId) {
  const isWaiting = waitFor(db, userId, deviceId);
  await db
    .updateTable('pushes')
    .set({ dueAt: null })
    .where(isWaiting)
    .where('dueAt', 'is not', null)
    .execute();
  const pushes = await db
    .selectFrom('pushes')
    .select([...PUSH_COLUMNS, 'relayedAt'])
    .where(isWaiting)
    .where('dueAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .limit(BATCH_SIZE)
    .execute();
  return pushes.reverse();
}

export const confirmPushes = (db, userId, ids) =>
  db
    .deleteFrom('pushes')
    .where('id', 'in', ids)
    .where('deviceId', 'in', devicesOf(db, userId))
    .execute();

export const cancelPushes = (db, { from, to }) =>
  db
    .deleteFrom('pushes')
    .where('actorId', '=', from)
    .where('deviceId', 'in', devicesOf(db, to))
    .execute();

export function leaseDuePushes(db) {
  const now = timestamp();
  const isDue = (where) => where('dueAt', '<=', now).and('leasedUntil', '<=', now);
  const batch = db
    .selectFrom('pushes')
    .select('id')
    .where(isDue)
    .orderBy('dueAt')
    .orderBy('id')
    .limit(BATCH_SIZE);
  // The outer test is repeated because PostgreSQL rechecks it after waiting for another instance.
  return db
    .updateTable('pushes')
    .set((row) => ({ leasedUntil: timestamp(LEASE_MS), attempts: row('attempts', '+', 1) }))
    .where('id', 'in', batch)
    .where(isDue)
    .returningAll()
    .execute();
}

const endLease = (db, id, fields) =>
  db
    .updateTable('pushes')
    .set({ ...fields, leasedUntil: timestamp() })
    .where('id', '=', id)
    .execute();

/** It stays listed, since a notification can be swiped away and the phone may not allow one at all. */
export const markRelayed = (db, { id }) =>
  endLease(db, id, { dueAt: null, relayedAt: timestamp() });

/** After the last attempt the push stays for the app to collect. */
export function retryLater(db, { id, attempts }) {
  const dueAt = attempts < MAX_ATTEMPTS ? timestamp(FIRST_RETRY_MS * 2 ** (attempts - 1)) : null;
  return endLease(db, id, { dueAt });
}
