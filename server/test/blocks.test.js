import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SMALL_PHOTO } from '../harness/client.js';
import { community, refused, succeeds } from '../harness/community.js';

const blockedBy = async (member) => (await member.call('GET', '/blocks')).members;
const authorsIn = (items) => items.map(({ authorName }) => authorName);

test("a block hides each member's posts from the other, and from nobody else", async (t) => {
  const { author, reader, join } = await community(t);
  await reader.post();
  await succeeds(author.block(reader));
  assert.deepEqual(authorsIn(await author.feed()), ['Author']);
  assert.deepEqual(authorsIn(await reader.feed()), ['Reader']);
  assert.deepEqual(authorsIn(await (await join('Bystander')).feed()), ['Reader', 'Author']);
});

test('a blocked member cannot open, answer or see the photo of a post', async (t) => {
  const { author, reader } = await community(t);
  const post = await author.post({ photoPath: (await author.upload(SMALL_PHOTO)).photoPath });
  await author.block(reader);
  await refused(reader.open(post), 404);
  await refused(reader.comment(post), 404);
  await refused(reader.react(post, 'like'), 404);
  await refused(reader.call('GET', post.photoPath), 404);
});

test("a blocked member's comments leave the thread and its count", async (t) => {
  const { author, reader, post, join } = await community(t);
  const seller = await join('Seller');
  await seller.comment(post);
  await author.comment(post);
  await reader.block(seller);
  const { comments, commentCount } = await reader.open(post);
  assert.deepEqual([authorsIn(comments), commentCount], [['Author'], 1]);
});

const repliesSeenBy = async (member, post) => {
  const { comments, commentCount, reactions } = await member.open(post);
  const [inFeed] = await member.feed();
  assert.deepEqual([inFeed.commentCount, inFeed.reactions], [commentCount, reactions]);
  return [comments.length, commentCount, reactions.like];
};

test("a blocked member's reactions leave the counts of the one who blocked", async (t) => {
  const { author, reader, post, join } = await community(t);
  const seller = await join('Seller');
  await seller.react(post, 'like');
  await reader.block(seller);
  assert.deepEqual(await repliesSeenBy(reader, post), [0, 0, 0]);
  assert.deepEqual(await repliesSeenBy(author, post), [0, 0, 1]);
});

test("a block takes each member's replies off the other's posts, for everyone", async (t) => {
  const { author, reader, post, join } = await community(t);
  const bystander = await join('Bystander');
  await reader.comment(post);
  await reader.react(post, 'like');
  for (const [blocker, blocked] of [
    [author, reader],
    [reader, author],
  ]) {
    await blocker.block(blocked);
    for (const member of [author, bystander])
      assert.deepEqual(await repliesSeenBy(member, post), [0, 0, 0]);
    await blocker.call('DELETE', `/blocks/${blocked.id}`);
    assert.deepEqual(await repliesSeenBy(bystander, post), [1, 1, 1]);
  }
});

test('a block cancels the pushes still waiting from that member', async (t) => {
  const { author, reader, post, join } = await community(t);
  await author.addDevice('phone');
  await reader.comment(post);
  await (await join('Bystander')).comment(post);
  await author.block(reader);
  assert.deepEqual(
    (await author.collect('phone')).map(({ body }) => body),
    ['Bystander commented on your post.'],
  );
});

test('the list shows whom the member blocked, once, and not who blocked them', async (t) => {
  const { author, reader } = await community(t);
  await author.block(reader);
  await succeeds(author.block(reader));
  assert.deepEqual(await blockedBy(author), [{ id: reader.id, displayName: 'Reader' }]);
  assert.deepEqual(await blockedBy(reader), []);
});

test('undoing a block brings everything back', async (t) => {
  const { author, reader, post } = await community(t);
  await reader.comment(post);
  await author.block(reader);
  await succeeds(author.call('DELETE', `/blocks/${reader.id}`));
  assert.deepEqual(await blockedBy(author), []);
  assert.deepEqual(authorsIn((await author.open(post)).comments), ['Reader']);
});

test('the blocked member cannot undo the block', async (t) => {
  const { author, reader, post } = await community(t);
  await author.block(reader);
  for (const { id } of [author, reader]) await reader.call('DELETE', `/blocks/${id}`);
  await refused(reader.open(post), 404);
});

test('a member can block neither themselves nor someone who is gone', async (t) => {
  const { author } = await community(t);
  await refused(author.block(author), 400, 'You cannot block yourself.');
  await refused(author.block({ id: 'gone' }), 404, 'That member was not found.');
});
