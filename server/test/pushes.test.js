import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { community, refused, succeeds } from '../harness/community.js';
import { insertMany, rowsOf } from '../harness/database.js';
import { timestamp } from '../src/db/rows.js';

async function withPhone(t) {
  const server = await community(t);
  await succeeds(server.author.addDevice('phone'));
  return server;
}

test("a comment and a reaction each push to the post's author, once", async (t) => {
  const { author, reader, post } = await withPhone(t);
  await reader.comment(post);
  await reader.react(post, 'like');
  assert.deepEqual(
    (await author.collect('phone')).map(({ title, body, postId }) => [title, body, postId]),
    [
      ['New comment', 'Reader commented on your post.', post.id],
      ['New reaction', 'Reader reacted to your post.', post.id],
    ],
  );
  assert.deepEqual(await author.collect('phone'), []);
});

test("the author's own replies push nothing", async (t) => {
  const { author, post } = await withPhone(t);
  await author.comment(post);
  await author.react(post, 'like');
  assert.deepEqual(await author.collect('phone'), []);
});

test('a retried comment pushes once, and a deleted one not at all', async (t) => {
  const { author, reader, post } = await withPhone(t);
  await Promise.all([1, 2].map(() => reader.comment(post, { id: 'reply' })));
  await reader.call('DELETE', `/comments/${(await reader.comment(post)).id}`);
  assert.equal((await author.collect('phone')).length, 1);
});

test('changing or toggling a reaction does not push again', async (t) => {
  const { author, reader, post } = await withPhone(t);
  await reader.react(post, 'like');
  assert.equal((await author.collect('phone')).length, 1);
  for (const kind of ['support', null, 'like', null, 'like']) await reader.react(post, kind);
  assert.deepEqual(await author.collect('phone'), []);
});

test('a reply is not saved if its push cannot be queued', async (t) => {
  const { reader, post, db } = await withPhone(t);
  await db.schema.dropTable('pushes').execute();
  await refused(reader.comment(post), 500, 'The community server had an error. Try again.');
  await refused(reader.react(post, 'like'), 500);
  const { comments, myReaction } = await reader.open(post);
  assert.deepEqual([comments, myReaction], [[], null]);
});

test('a backlog is listed by its latest 100, and collected oldest first', async (t) => {
  const { author, reader, post, db } = await withPhone(t);
  const push = { deviceId: 'phone', actorId: reader.id, postId: post.id, title: 'New comment' };
  await insertMany(db, 'pushes', 130, (n, createdAt) => ({
    ...push,
    id: randomUUID(),
    body: String(n),
    createdAt,
    leasedUntil: createdAt,
  }));
  const listed = (await author.listPushes('phone')).map(({ body }) => Number(body));
  assert.deepEqual(listed, [...Array(130).keys()].slice(30));
  const rounds = [await author.collect('phone'), await author.collect('phone')];
  assert.equal(rounds[0].length, 100);
  assert.deepEqual(
    rounds.flat().map(({ body }) => Number(body)),
    [...Array(130).keys()],
  );
});

test('each device gets its own push, and registering again keeps it', async (t) => {
  const { author, reader, post } = await withPhone(t);
  await author.addDevice('tablet', 'android');
  await reader.comment(post);
  await succeeds(author.addDevice('phone'));
  for (const device of ['phone', 'tablet']) assert.equal((await author.collect(device)).length, 1);
});

test("neither another member nor a HEAD request can take a device's pushes", async (t) => {
  const { author, reader, post } = await withPhone(t);
  await reader.comment(post);
  assert.deepEqual(await reader.collect('phone'), []);
  await author.call('HEAD', '/pushes?token=phone');
  assert.equal((await author.collect('phone')).length, 1);
});

test('a listed push stays until its own member confirms it', async (t) => {
  const { author, reader, post } = await withPhone(t);
  await reader.comment(post);
  await reader.react(post, 'like');
  const [first, second] = await author.listPushes('phone');
  await succeeds(reader.confirm([first]));
  assert.deepEqual(await reader.listPushes('phone'), []);
  assert.deepEqual(await author.listPushes('phone'), [first, second]);
  await succeeds(author.confirm([first]));
  await succeeds(author.confirm([first]));
  assert.deepEqual(await author.listPushes('phone'), [second]);
});

test('a confirmation needs a list of ids', async (t) => {
  const { author } = await withPhone(t);
  for (const ids of [undefined, [], 'id', Array(101).fill('id')]) {
    const answer = author.call('POST', '/pushes/confirm', { ids });
    await refused(answer, 400, 'Send "ids" as a list of 1 to 100 ids.');
  }
  await refused(author.call('POST', '/pushes/confirm', { ids: [{}] }), 400);
});

test("another member's device token is refused, and its pushes are kept", async (t) => {
  const { author, reader, post } = await withPhone(t);
  await reader.comment(post);
  await refused(reader.addDevice('phone'), 403, 'That device is not yours.');
  await reader.comment(post);
  assert.equal((await author.collect('phone')).length, 2);
});

const SESSION_ENDINGS = {
  'a sign-out': ({ author }) => author.call('POST', '/auth/sign-out'),
  'an expired session': ({ author, db }) =>
    db
      .updateTable('sessions')
      .set({ expiresAt: timestamp() })
      .where('userId', '=', author.id)
      .execute(),
};

for (const [ending, end] of Object.entries(SESSION_ENDINGS)) {
  test(`after ${ending} a phone can change hands, without the last member's pushes`, async (t) => {
    const server = await withPhone(t);
    const { reader, post, db } = server;
    await reader.comment(post);
    await end(server);
    await succeeds(reader.addDevice('phone'));
    await reader.comment(post);
    assert.deepEqual(await rowsOf(db, 'pushes'), []);
  });
}

test('a member keeps the 10 devices that registered last', async (t) => {
  const { author, reader, db } = await community(t);
  await reader.addDevice('of-reader');
  for (const device of 'abcdefghijak') await author.addDevice(device);
  const kept = (await rowsOf(db, 'devices')).map(({ id }) => id).sort();
  assert.deepEqual(kept, [...'acdefghijk', 'of-reader']);
});

test('a device needs a token and a known platform', async (t) => {
  const { author } = await community(t);
  await refused(author.addDevice(''), 400, 'Send the device token.');
  await refused(author.addDevice('a\0'), 400, 'That device token is not valid.');
  await refused(author.addDevice('phone', 'web'), 400, 'A platform is ios, android or local.');
  await refused(author.call('GET', '/pushes'), 400, 'Send the device token.');
});
