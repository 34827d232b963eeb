import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { community } from '../harness/community.js';
import { insertMany, rowsOf } from '../harness/database.js';
import { relayDouble } from '../harness/relay.js';
import { DAY_MS } from '../src/db/rows.js';
import { leaseDuePushes } from '../src/push/queue.js';
import { relayDuePushes } from '../src/push/relay.js';

/** One comment's push waits for each of the author's devices, which are named by platform. */
async function waiting(t, ...platforms) {
  const relay = await relayDouble(t);
  const server = await community(t, { PUSH_RELAY_URL: relay.url });
  for (const platform of platforms) await server.author.addDevice(platform, platform);
  await server.reader.comment(server.post);
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  return { ...server, relay, send: () => relayDuePushes(server.db, server.config) };
}

test("pushes go out in gorush's format, with a topic and a sound for iOS alone", async (t) => {
  const { relay, send, post, db } = await waiting(t, 'ios', 'android', 'local');
  const queued = await rowsOf(db, 'pushes');
  await send();
  const pushTo = (device) => ({
    notif_id: queued.find(({ deviceId }) => deviceId === device).id,
    tokens: [device],
    title: 'New comment',
    message: 'Reader commented on your post.',
    data: { body: { postId: post.id } },
  });
  assert.deepEqual(
    relay.delivered.toSorted((a, b) => a.platform - b.platform),
    [
      { ...pushTo('ios'), platform: 1, topic: 'app.peptideusagetracker', sound: 'default' },
      { ...pushTo('android'), platform: 2 },
    ],
  );
});

test('a relayed push cannot be collected, during the send or after it', async (t) => {
  const { relay, send, author } = await waiting(t, 'ios');
  let collectedMeanwhile;
  relay.beforeAnswer = async () => (collectedMeanwhile = await author.collect('ios'));
  await send();
  t.mock.timers.tick(DAY_MS);
  assert.deepEqual([collectedMeanwhile, await author.collect('ios')], [[], []]);
  assert.equal(relay.delivered.length, 1);
});

test('a relayed push is sent once, and is listed as relayed until it is confirmed', async (t) => {
  const { relay, send, author } = await waiting(t, 'ios', 'local');
  await send();
  const [relayed, local] = [await author.listPushes('ios'), await author.listPushes('local')];
  assert.deepEqual(
    [...relayed, ...local].map(({ relayedAt }) => relayedAt),
    [new Date().toISOString(), null],
  );
  t.mock.timers.tick(DAY_MS);
  await send();
  assert.deepEqual([relay.delivered.length, await author.listPushes('ios')], [1, relayed]);
  await author.confirm(relayed);
  assert.deepEqual(await author.listPushes('ios'), []);
});

test('a collected push is not relayed', async (t) => {
  const { relay, send, author } = await waiting(t, 'ios');
  assert.equal((await author.collect('ios')).length, 1);
  await send();
  assert.deepEqual(relay.delivered, []);
});

test('a push that the app has listed is not relayed, and still waits', async (t) => {
  const { relay, send, author } = await waiting(t, 'ios');
  await author.listPushes('ios');
  await send();
  assert.deepEqual([relay.delivered, (await author.listPushes('ios')).length], [[], 1]);
});

test('after an outage a push waits 5 seconds and goes out', async (t) => {
  const { relay, send } = await waiting(t, 'ios');
  relay.down = true;
  await assert.rejects(send(), /answered 503/);
  relay.down = false;
  t.mock.timers.tick(4999);
  await send();
  assert.equal(relay.delivered.length, 0);
  t.mock.timers.tick(1);
  await send();
  assert.equal(relay.delivered.length, 1);
});

test('a push that fails 8 times is left for the app to collect', async (t) => {
  const { relay, send, author } = await waiting(t, 'ios');
  relay.errors.ios = 'InternalServerError';
  for (let attempt = 0; attempt < 8; attempt++) {
    await assert.rejects(send(), /InternalServerError/);
    t.mock.timers.tick(600_000);
  }
  await assert.doesNotReject(send());
  assert.equal((await author.collect('ios')).length, 1);
});

test('a push for a platform that the relay lacks is kept, not counted as sent', async (t) => {
  const { relay, send, author } = await waiting(t, 'ios', 'android');
  relay.platforms = [1];
  await assert.rejects(send(), /not set up for android/);
  assert.equal((await author.collect('android')).length, 1);
  assert.deepEqual(await author.collect('ios'), []);
});

for (const android of ['Requested entity was not found.', 'NotRegistered']) {
  test(`a dead token drops its device and no other: ${android}`, async (t) => {
    const { relay, send, db } = await waiting(t, 'ios', 'android', 'local');
    relay.errors = { ios: 'Unregistered', android };
    await send();
    assert.deepEqual(
      (await rowsOf(db, 'devices')).map(({ id }) => id),
      ['local'],
    );
  });
}

test('a push held by an instance that died goes out a minute later', async (t) => {
  const { relay, send, db } = await waiting(t, 'ios');
  await leaseDuePushes(db);
  await send();
  assert.equal(relay.delivered.length, 0);
  t.mock.timers.tick(60_000);
  await send();
  assert.equal(relay.delivered.length, 1);
});

test('instances that reach for the same backlog split it, 100 at most each', async (t) => {
  const { db, open } = await waiting(t, 'ios');
  const [push] = await rowsOf(db, 'pushes');
  await insertMany(db, 'pushes', 249, () => ({ ...push, id: randomUUID() }));
  const instances = [db, await open(), await open()];
  const batches = [];
  for (let round = 0; round < 3; round++)
    batches.push(...(await Promise.all(instances.map(leaseDuePushes))));
  const ids = batches.flat().map(({ id }) => id);
  assert.deepEqual([ids.length, new Set(ids).size], [250, 250]);
  assert.equal(Math.max(...batches.map(({ length }) => length)), 100);
});
