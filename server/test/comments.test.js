import assert from 'node:assert/strict';
import { test } from 'node:test';
import { community, refused, succeeds } from '../harness/community.js';
import { insertMany } from '../harness/database.js';
import { LIMITS } from '../src/input/limits.js';

const textsOf = ({ comments }) => comments.map(({ text }) => text);

test('comments come with their post, oldest first, and are counted in the feed', async (t) => {
  const { author, reader, post } = await community(t);
  await reader.comment(post, { text: 'Question' });
  await author.comment(post, { text: 'Answer' });
  const { comments, earlierCursor } = await reader.open(post);
  assert.deepEqual(
    comments.map(({ authorName, text }) => `${authorName}: ${text}`),
    ['Reader: Question', 'Author: Answer'],
  );
  assert.equal(earlierCursor, null);
  assert.equal((await reader.feed())[0].commentCount, 2);
});

test('a long thread answers its latest 200 comments, and pages back to the first', async (t) => {
  const { reader, post, db } = await community(t);
  await insertMany(db, 'comments', 450, (n, createdAt) => ({
    id: `comment-${n}`,
    postId: post.id,
    authorId: reader.id,
    text: String(n),
    createdAt,
  }));
  const pages = [await reader.open(post)];
  while (pages[0].earlierCursor)
    pages.unshift(await reader.call('GET', `/posts/${post.id}?cursor=${pages[0].earlierCursor}`));
  assert.deepEqual(
    pages.map(({ comments }) => comments.length),
    [50, 200, 200],
  );
  assert.deepEqual(
    pages.flatMap(textsOf),
    Array.from({ length: 450 }, (_, n) => String(n)),
  );
  assert.equal(pages.at(-1).commentCount, 450);
});

test('a retried comment appears once', async (t) => {
  const { reader, post } = await community(t);
  await Promise.all([1, 2, 3].map(() => succeeds(reader.comment(post, { id: 'reply' }))));
  assert.deepEqual(textsOf(await reader.open(post)), ['Hi']);
});

test('a comment takes 1 to 1,000 characters', async (t) => {
  const { reader, post } = await community(t);
  const text = '💪'.repeat(LIMITS.comment);
  await succeeds(reader.comment(post, { text }));
  await refused(
    reader.comment(post, { text: `${text}!` }),
    400,
    'A comment can have at most 1,000 characters.',
  );
  await refused(reader.comment(post, { text: ' ' }), 400, 'Write something first.');
});

test('a comment needs a post that exists', async (t) => {
  const { reader } = await community(t);
  await refused(reader.comment({ id: 'gone' }), 404, 'That post was not found.');
});

test('a member deletes their own comment', async (t) => {
  const { reader, post } = await community(t);
  const { id } = await reader.comment(post);
  await succeeds(reader.call('DELETE', `/comments/${id}`));
  assert.deepEqual(textsOf(await reader.open(post)), []);
  await refused(reader.call('DELETE', `/comments/${id}`), 404, 'That comment was not found.');
});

test("a member cannot delete or overwrite another's comment, even on their own post", async (t) => {
  const { author, reader, post } = await community(t);
  const { id } = await reader.comment(post);
  await refused(author.call('DELETE', `/comments/${id}`), 403, 'That comment is not yours.');
  await refused(author.comment(post, { id, text: 'Mine now' }), 403);
  assert.deepEqual(textsOf(await author.open(post)), ['Hi']);
});
