import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { community, refused, succeeds } from '../harness/community.js';
import { insertMany, rowsOf } from '../harness/database.js';
import { LIMITS } from '../src/input/limits.js';

const idsOf = (items) => items.map(({ id }) => id);

test('a post reaches the feed with its author and empty counts', async (t) => {
  const { author, reader, post } = await community(t);
  assert.deepEqual(await reader.feed(), [
    {
      id: post.id,
      createdAt: new Date(post.createdAt).toISOString(),
      authorId: author.id,
      authorName: 'Author',
      text: 'Hello',
      photoPath: null,
      commentCount: 0,
      myReaction: null,
      reactions: { like: 0, support: 0, insight: 0 },
    },
  ]);
});

test('the feed pages newest first, undisturbed by posts that come and go', async (t) => {
  const { author, post, db } = await community(t);
  await insertMany(db, 'posts', 39, (n, createdAt) => ({
    id: `old-${n}`,
    authorId: author.id,
    text: 'Old',
    createdAt,
  }));
  const first = await author.call('GET', '/posts?cursor=');
  await author.post();
  await author.call('DELETE', `/posts/${first.posts.at(-1).id}`);
  const second = await author.call('GET', `/posts?cursor=${first.nextCursor}`);
  const older = Array.from({ length: 39 }, (_, n) => `old-${38 - n}`);
  assert.deepEqual(idsOf([...first.posts, ...second.posts]), [post.id, ...older]);
  assert.equal(second.nextCursor, null);
});

test('posts of the same millisecond are neither skipped nor repeated', async (t) => {
  const { author, post, db } = await community(t);
  await insertMany(db, 'posts', 29, () => ({
    id: randomUUID(),
    authorId: author.id,
    text: 'Twin',
    createdAt: post.createdAt,
  }));
  const first = await author.call('GET', '/posts');
  const second = await author.call('GET', `/posts?cursor=${first.nextCursor}`);
  assert.deepEqual(
    idsOf([...first.posts, ...second.posts]).sort(),
    idsOf(await rowsOf(db, 'posts')).sort(),
  );
});

test('a made-up cursor is refused', async (t) => {
  const { author } = await community(t);
  await refused(author.call('GET', '/posts?cursor=2'), 400, 'That cursor is not valid.');
});

test('retries post once, even side by side', async (t) => {
  const { author, post } = await community(t);
  await Promise.all(Array.from({ length: 8 }, () => succeeds(author.post({ id: 'draft' }))));
  assert.deepEqual(idsOf(await author.feed()), ['draft', post.id]);
});

test('a retry with other words answers the first version, so the app can tell', async (t) => {
  const { author, post } = await community(t);
  const { text, createdAt } = await author.post({ id: post.id, text: 'Hello again' });
  assert.deepEqual([text, createdAt], ['Hello', post.createdAt]);
});

test('text comes back as sent, less the space around it', async (t) => {
  const { author } = await community(t);
  const kept = '250 µg <b>\'a\' & "b"</b>\r\n\n\tשלום 你好 cafe\u0301 👩‍🔬 ❤️';
  assert.equal((await author.post({ text: ` ${kept}\n` })).text, kept);
});

test('both databases treat half an emoji and NUL alike', async (t) => {
  const { author } = await community(t);
  assert.equal((await author.post({ text: 'a\ud83d' })).text, 'a\ufffd');
  await refused(author.post({ text: 'a\0' }), 400, 'A post cannot hold a NUL character.');
});

test('a post takes 2,000 characters, an emoji being one', async (t) => {
  const { author } = await community(t);
  const text = '💪'.repeat(LIMITS.post);
  assert.equal((await author.post({ text: `${text}\n` })).text, text);
  await refused(
    author.post({ text: `${text}!` }),
    400,
    'A post can have at most 2,000 characters.',
  );
});

test('a post needs something to see, and an id', async (t) => {
  const { author } = await community(t);
  for (const text of ['', ' \n', '\u200b', undefined])
    await refused(author.post({ text }), 400, 'Write something first.');
  await refused(author.post({ id: undefined }), 400, 'Send an id.');
  await refused(author.post({ id: 'a/b' }), 400, 'An id has 1 to 64 letters, digits or dashes.');
});

test('the author and the time are not for the sender to choose', async (t) => {
  const { author, reader } = await community(t);
  const post = await reader.post({ authorId: author.id, createdAt: '2999-01-01T00:00:00.000Z' });
  assert.equal(post.authorId, reader.id);
  assert.ok(Date.parse(post.createdAt) <= Date.now());
});

test('deleting a post takes its comments and reactions', async (t) => {
  const { author, reader, post, db } = await community(t);
  await reader.comment(post);
  await reader.react(post, 'like');
  await succeeds(author.call('DELETE', `/posts/${post.id}`));
  await refused(reader.open(post), 404, 'That post was not found.');
  await refused(author.call('DELETE', `/posts/${post.id}`), 404);
  for (const table of ['comments', 'reactions']) assert.deepEqual(await rowsOf(db, table), []);
});

test("a member cannot delete or overwrite another's post", async (t) => {
  const { reader, post } = await community(t);
  await refused(reader.call('DELETE', `/posts/${post.id}`), 403, 'That post is not yours.');
  await refused(reader.post({ id: post.id, text: 'Mine now' }), 403);
  assert.equal((await reader.open(post)).text, 'Hello');
});
