import assert from 'node:assert/strict';
import { test } from 'node:test';
import { community, refused, succeeds } from '../harness/community.js';

test('a member has one reaction to a post, which a new one replaces', async (t) => {
  const { reader, post } = await community(t);
  await Promise.all([1, 2, 3].map(() => succeeds(reader.react(post, 'like'))));
  const { reactions, myReaction } = await reader.react(post, 'insight');
  assert.deepEqual([reactions, myReaction], [{ like: 0, support: 0, insight: 1 }, 'insight']);
});

test("null takes back the member's reaction and nobody else's", async (t) => {
  const { author, reader, post } = await community(t);
  await author.react(post, 'support');
  await reader.react(post, 'support');
  const { reactions, myReaction } = await reader.react(post, null);
  assert.deepEqual([reactions.support, myReaction], [1, null]);
  assert.equal((await author.open(post)).myReaction, 'support');
});

test('an unknown or missing kind is refused with the choices', async (t) => {
  const { reader, post } = await community(t);
  const message = 'A reaction is like, support or insight, or null to take it back.';
  for (const kind of ['love', '', 1, undefined])
    await refused(reader.react(post, kind), 400, message);
});

test('a reaction needs a post that exists', async (t) => {
  const { reader } = await community(t);
  await refused(reader.react({ id: 'gone' }, 'like'), 404, 'That post was not found.');
});
