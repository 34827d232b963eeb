import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { SMALL_PHOTO } from '../harness/client.js';
import { community, refused, sandbox, succeeds } from '../harness/community.js';
import { runToEnd } from '../harness/processes.js';
import { listReports } from '../src/store/reports.js';

async function reported(t) {
  const server = await community(t);
  const { author, reader, post, env } = server;
  const comment = await reader.comment(post, { text: 'For sale' });
  await succeeds(reader.report({ postId: post.id }));
  await succeeds(author.report({ commentId: comment.id }));
  return { ...server, comment, moderate: (...args) => runToEnd('moderate.js', args, env) };
}

const kindsReported = async (db) => (await listReports(db)).map(({ kind }) => kind);

test('a report needs a post or comment that exists', async (t) => {
  const { reader } = await community(t);
  await refused(reader.report({}), 400, 'Choose a post or comment to report.');
  await refused(reader.report({ postId: 'gone' }), 404, 'That post was not found.');
  await refused(reader.report({ commentId: 'gone' }), 404, 'That comment was not found.');
});

test('a post and a comment with the same id are reported apart', async (t) => {
  const { author, reader, post, db } = await community(t);
  await author.comment(post, { id: post.id });
  await reader.report({ postId: post.id });
  await reader.report({ commentId: post.id });
  assert.deepEqual(await kindsReported(db), ['post', 'comment']);
});

test('reports lists each item once, with how many members reported it', async (t) => {
  const { author, reader, post, comment, join, moderate } = await reported(t);
  await reader.report({ postId: post.id });
  await (await join('Bystander')).report({ postId: post.id });
  const lines = (await moderate('reports')).stdout.trim().split('\n');
  assert.deepEqual(
    lines.map((line) => JSON.parse(line)).map(({ reportedAt, ...report }) => report),
    [
      {
        kind: 'post',
        id: post.id,
        authorId: author.id,
        authorName: 'Author',
        text: 'Hello',
        reports: 2,
      },
      {
        kind: 'comment',
        id: comment.id,
        postId: post.id,
        authorId: reader.id,
        authorName: 'Reader',
        text: 'For sale',
        reports: 1,
      },
    ],
  );
});

test('reports still count after their reporters have left', async (t) => {
  const { reader, post, join, db } = await community(t);
  for (const reporter of [reader, await join('Bystander')]) {
    await reporter.report({ postId: post.id });
    await succeeds(reporter.call('DELETE', '/account'));
  }
  assert.deepEqual(
    (await listReports(db)).map(({ id, reports }) => [id, reports]),
    [[post.id, 2]],
  );
});

test('a reported photo can be found, and goes with remove-post', async (t) => {
  const { author, reader, db, moderate } = await reported(t);
  const { photoPath } = await author.upload(SMALL_PHOTO);
  const post = await author.post({ photoPath });
  await reader.report({ postId: post.id });
  assert.equal((await listReports(db)).at(-1).photoPath, photoPath);
  assert.equal((await moderate('remove-post', post.id)).code, 0);
  await refused(reader.open(post), 404);
  await refused(reader.call('GET', photoPath), 404);
});

test('remove-comment takes the comment and its reports, and leaves the post', async (t) => {
  const { author, post, comment, db, moderate } = await reported(t);
  await moderate('remove-comment', comment.id);
  assert.deepEqual((await author.open(post)).comments, []);
  assert.deepEqual(await kindsReported(db), ['post']);
});

test('remove-member signs the member out and takes what they wrote', async (t) => {
  const { author, reader, moderate } = await reported(t);
  await moderate('remove-member', author.id);
  await refused(author.call('GET', '/posts'), 401);
  assert.deepEqual(await reader.feed(), []);
  assert.deepEqual(await moderate('reports'), { code: 0, stdout: '', stderr: 'No reports.\n' });
});

test('dismiss clears the reports of one item and keeps the item', async (t) => {
  const { reader, post, db, moderate } = await reported(t);
  await moderate('dismiss', post.id);
  assert.deepEqual(await kindsReported(db), ['comment']);
  await succeeds(reader.open(post));
});

test('an unknown id or command fails and says so', async (t) => {
  const { moderate } = await reported(t);
  const missing = await moderate('remove-post', 'gone');
  assert.deepEqual(
    [missing.code, missing.stderr],
    [1, 'Nothing was done: remove-post found no id gone.\n'],
  );
  const { code, stderr } = await moderate('remove-post');
  assert.equal(code, 2);
  assert.match(stderr, /^Usage/);
});

test('a wrong DATA_DIR is an error, not an empty list', async (t) => {
  const { DATA_DIR } = (await sandbox(t)).env;
  const { code, stderr } = await runToEnd('moderate.js', ['reports'], { DATA_DIR });
  assert.equal(code, 1);
  assert.match(stderr, /community\.sqlite does not exist/);
  assert.deepEqual(readdirSync(DATA_DIR), []);
});
