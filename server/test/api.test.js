import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { generateKeyPair, SignJWT } from 'jose';
import sharp from 'sharp';
import { buildApp } from '../src/app.js';
import { readConfig } from '../src/config.js';
import { openDatabase } from '../src/db/open.js';
import { timestamp } from '../src/db/rows.js';
import { relayDuePushes } from '../src/push/relay.js';
import { clientFor, join, scratchDatabase } from './support.js';

const { env, drop } = await scratchDatabase();
const config = readConfig({ ...env, GOOGLE_CLIENT_IDS: 'ours' });
const db = await openDatabase(config);
const { publicKey, privateKey } = await generateKeyPair('RS256');
const app = await buildApp({ db, config, googleKeys: publicKey });
const url = await app.listen({ port: 0, host: '127.0.0.1' });
const guest = clientFor(url);
const pair = () => Promise.all([join(url), join(url, 'Ben')]);
const answers = async (status, request) => assert.equal((await request).status, status);
const photo = await sharp({ create: { width: 2000, height: 100, channels: 3, background: 'red' } })
  .withExif({ IFD0: { Artist: 'Ana' } })
  .jpeg()
  .toBuffer();

// Keeps a run from waiting on the server once the last test is done.
app.server.unref();
after(async () => {
  await app.close();
  await db.destroy();
  await drop();
});

test('sessions need the password, and end on sign-out or expiry', async () => {
  const [ana, ben] = await pair();
  await answers(200, guest('POST', '/auth/email', ana.login));
  await answers(401, guest('POST', '/auth/email', { ...ana.login, password: 'wrong' }));
  await answers(
    409,
    guest('POST', '/auth/email', { ...ana.login, displayName: 'A', create: true }),
  );
  await ana.call('POST', '/auth/sign-out');
  await db
    .updateTable('sessions')
    .set({ expiresAt: timestamp(-1) })
    .where('userId', '=', ben.id)
    .execute();
  for (const call of [guest, ana.call, ben.call]) await answers(401, call('GET', '/posts'));
});

test('Google tokens are checked for key, audience and expiry', async () => {
  const signIn = async (aud, expiry, key = privateKey) => {
    const claims = new SignJWT({ sub: '7', iss: 'accounts.google.com', aud });
    const idToken = await claims
      .setProtectedHeader({ alg: 'RS256' })
      .setExpirationTime(expiry)
      .sign(key);
    return guest('POST', '/auth/google', { idToken });
  };
  assert.equal((await signIn('ours', '1h')).user.id, (await signIn('ours', '2h')).user.id);
  await answers(401, signIn('theirs', '1h'));
  await answers(401, signIn('ours', '-1h'));
  await answers(401, signIn('ours', '1h', (await generateKeyPair('RS256')).privateKey));
});

test('the feed pages without repeats, and a retry posts once', async () => {
  const ana = await join(url);
  await Promise.all(Array.from({ length: 50 }, (_, n) => ana.post({ id: `page-${n % 25}` })));
  const first = await ana.call('GET', '/posts');
  const second = await ana.call('GET', `/posts?cursor=${first.nextCursor}`);
  const ids = [...first.posts, ...second.posts].map(({ id }) => id);
  assert.deepEqual([ids.length, new Set(ids).size, second.nextCursor], [25, 25, null]);
  for (const text of [' ', 'a\0', 'a'.repeat(2001)]) await answers(400, ana.post({ text }));
});

test("a member cannot change another's things, but can report and block", async () => {
  const [ana, ben] = await pair();
  const { photoPath } = await ana.upload(photo);
  const post = await ana.post({ photoPath });
  const comment = await ana.comment(post);
  await answers(403, ben.call('DELETE', `/posts/${post.id}`));
  await answers(403, ben.call('DELETE', `/comments/${comment.id}`));
  await answers(403, ben.post({ id: post.id }));
  await answers(403, ben.post({ photoPath }));
  await answers(403, ben.comment(post, comment.id));
  await answers(200, ben.call('POST', '/reports', { commentId: comment.id }));
  await answers(404, ben.call('POST', '/reports', { postId: 'missing' }));
  await ana.call('PUT', `/blocks/${ben.id}`);
  await answers(404, ben.comment(post));
  assert.deepEqual((await ana.call('GET', '/blocks')).members, [
    { id: ben.id, displayName: 'Ben' },
  ]);
  await ana.call('DELETE', `/blocks/${ben.id}`);
  await answers(200, ben.comment(post));
  await answers(200, ana.call('DELETE', `/posts/${post.id}`));
  await answers(404, ana.call('GET', photoPath));
});

test('photos are checked, resized, stripped and for members only', async () => {
  const ana = await join(url);
  const { photoPath } = await ana.upload(photo);
  const { width, exif } = await sharp((await ana.call('GET', photoPath)).bytes).metadata();
  assert.deepEqual([width, exif], [1600, undefined]);
  await answers(401, guest('GET', photoPath));
  await answers(400, ana.upload('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'));
  await answers(413, ana.upload(Buffer.alloc(10 * 1024 * 1024 + 1)));
});

test("others' replies push once, and leave with their account", async () => {
  const [ana, ben] = await pair();
  await ana.call('POST', '/devices', { token: 'tab', platform: 'local' });
  const post = await ana.post();
  const react = (kind) => ben.call('PUT', `/posts/${post.id}/reactions`, { kind });
  await ana.comment(post);
  await Promise.all([ben.comment(post, 'twice'), ben.comment(post, 'twice'), react('like')]);
  assert.deepEqual((await react('support')).reactions, { like: 0, support: 1, insight: 0 });
  const collect = async ({ call }) => (await call('GET', '/pushes?token=tab')).pushes.length;
  assert.deepEqual([await collect(ben), await collect(ana), await collect(ana)], [0, 2, 0]);
  assert.equal((await react(null)).myReaction, null);
  await react('like');
  const { photoPath } = await ben.upload(photo);
  const bens = await ben.post({ photoPath });
  await answers(200, ben.call('DELETE', '/account'));
  const left = await ana.call('GET', `/posts/${post.id}`);
  assert.deepEqual([left.comments.length, left.reactions.like, await collect(ana)], [1, 0, 0]);
  for (const route of [photoPath, `/posts/${bens.id}`]) await answers(404, ana.call('GET', route));
});

test('two senders relay each push once, retry an outage and drop dead tokens', async (t) => {
  const sent = [];
  let down = true;
  const relay = createServer(async (request, response) => {
    const { notifications } = await json(request);
    if (down || request.url !== '/api/push') return response.writeHead(503).end();
    sent.push(...notifications);
    const logs = notifications
      .filter(({ platform }) => platform === 2)
      .map(({ notif_id }) => ({
        type: 'failed-push',
        notif_id,
        error: 'Requested entity was not found.',
      }));
    response.end(JSON.stringify({ logs }));
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  const other = await openDatabase(config);
  t.after(() => Promise.all([relay.close(), other.destroy()]));
  const settings = { ...config, pushRelayUrl: `http://127.0.0.1:${relay.address().port}` };
  const [ana, ben] = await pair();
  for (const platform of ['ios', 'android'])
    await ana.call('POST', '/devices', { token: platform, platform });
  const post = await ana.post();
  for (let n = 0; n < 10; n++) await ben.comment(post);
  await assert.rejects(relayDuePushes(db, settings));
  down = false;
  await db
    .updateTable('pushes')
    .set({ dueAt: timestamp(-1) })
    .execute();
  await Promise.all([db, other].map((instance) => relayDuePushes(instance, settings)));
  assert.deepEqual([sent.length, new Set(sent.map((push) => push.notif_id)).size], [20, 20]);
  for (const { platform, topic, data } of sent) {
    assert.equal(topic, platform === 1 ? config.iosBundleId : undefined);
    assert.equal(data.body.postId, post.id);
  }
  const devices = await db
    .selectFrom('devices')
    .select('id')
    .where('userId', '=', ana.id)
    .execute();
  assert.deepEqual(devices, [{ id: 'ios' }]);
});

test('signing in and posting are rate limited', async (t) => {
  const strict = await buildApp({
    db,
    config: { ...config, signInsPerMinute: 1, writesPerMinute: 1 },
  });
  t.after(() => strict.close());
  const address = await strict.listen({ port: 0, host: '127.0.0.1' });
  const ana = await join(address);
  await answers(429, clientFor(address)('POST', '/auth/email', ana.login));
  await answers(200, ana.post());
  await answers(429, ana.post());
  await answers(200, ana.call('GET', '/posts'));
});
