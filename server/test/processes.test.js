import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { sql } from 'kysely';
import { clientFor, joinAt, memberAt, SMALL_PHOTO } from '../harness/client.js';
import { eventually, refused, sandbox, succeeds } from '../harness/community.js';
import { allRows, askPostgres, POSTGRES_URL, rowsOf } from '../harness/database.js';
import { relayDouble } from '../harness/relay.js';

const ON_POSTGRES = { skip: !POSTGRES_URL };

/** Begins a post, and answers once the server waits for its body. */
async function beginPost(url, { token }) {
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const request = httpRequest(`${url}/posts`, { method: 'POST', headers });
  await once(request, 'continue');
  return request;
}

test('a server killed during writes keeps all that it acknowledged', async (t) => {
  const { spawn, open } = await sandbox(t);
  const server = await spawn();
  const [author, reader] = await Promise.all(
    ['Author', 'Reader'].map((name) => joinAt(server.url, name)),
  );
  await author.addDevice('phone');
  const saved = { photos: [], posts: [], comments: [] };
  async function write() {
    while (saved.comments.length < 30) {
      const { photoPath } = await succeeds(author.upload(SMALL_PHOTO));
      saved.photos.push(photoPath);
      const post = await succeeds(author.post({ photoPath }));
      saved.posts.push(`/posts/${post.id}`);
      saved.comments.push((await succeeds(reader.comment(post))).id);
    }
    await server.stop('SIGKILL');
  }
  await Promise.allSettled([write(), write(), write(), write()]);
  assert.ok(saved.comments.length >= 30);

  const { call } = memberAt((await spawn()).url, author);
  for (const route of [...saved.photos, ...saved.posts]) await succeeds(call('GET', route));
  const { comments, pushes } = await allRows(await open());
  const commentIds = comments.map(({ id }) => id).sort();
  assert.deepEqual(
    saved.comments.filter((id) => !commentIds.includes(id)),
    [],
  );
  assert.deepEqual(pushes.map(({ commentId }) => commentId).sort(), commentIds);
});

test('two processes on one PostgreSQL send each push once', ON_POSTGRES, async (t) => {
  const relay = await relayDouble(t);
  const { spawn, open } = await sandbox(t, { PUSH_RELAY_URL: relay.url });
  const servers = await Promise.all([spawn(), spawn()]);
  const author = await joinAt(servers[0].url, 'Author');
  const reader = await joinAt(servers[1].url, 'Reader');
  for (const device of 'abcde') await author.addDevice(device, 'ios');
  const post = await author.post();

  // A process sends one batch at a time, so a second request proves that both are sending.
  let requests = 0;
  relay.beforeAnswer = () => {
    requests += 1;
    return eventually(() => requests >= 2);
  };
  await Promise.all(
    Array.from({ length: 60 }, (_, n) =>
      succeeds(memberAt(servers[n % 2].url, reader).comment(post)),
    ),
  );
  const db = await open();
  await eventually(async () => (await rowsOf(db, 'pushes')).every(({ relayedAt }) => relayedAt));
  await Promise.all(servers.map(({ stop }) => stop()));
  const ids = relay.delivered.map((push) => push.notif_id);
  assert.deepEqual([ids.length, new Set(ids).size], [300, 300]);
});

test('a server outlives the loss of its connections to PostgreSQL', ON_POSTGRES, async (t) => {
  const { spawn, open, name } = await sandbox(t);
  const author = await joinAt((await spawn()).url, 'Author');
  const cutOff = (condition) =>
    askPostgres(
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and ${condition}`,
      [name],
    );
  await (await open()).transaction().execute(async (trx) => {
    await sql`lock table posts`.execute(trx);
    const stuck = author.post();
    await eventually(async () => (await cutOff("wait_event_type = 'Lock'")).length > 0);
    await refused(stuck, 500);
  });
  await cutOff("state = 'idle'");
  await eventually(async () => (await author.post()).status === 200);
});

for (const signal of ['SIGTERM', 'SIGINT']) {
  test(`${signal} lets a request finish, then ends the server with 0`, async (t) => {
    const { url, stop } = await (await sandbox(t)).spawn();
    const request = await beginPost(url, await joinAt(url, 'Author'));
    const stopped = stop(signal);
    await eventually(() =>
      clientFor(url)('GET', '/health').then(
        () => false,
        () => true,
      ),
    );
    request.end(JSON.stringify({ id: 'last', text: 'Just in time' }));
    const [response] = await once(request, 'response');
    assert.equal(response.headers.connection, 'close');
    assert.equal((await json(response)).text, 'Just in time');
    assert.equal(await stopped, 0);
  });
}

test(
  'a client that stalls cannot keep the server from stopping',
  { timeout: 30_000 },
  async (t) => {
    const { url, stop } = await (await sandbox(t)).spawn();
    const dropped = once(await beginPost(url, await joinAt(url, 'Author')), 'error');
    assert.equal(await stop(), 0);
    await dropped;
  },
);
