import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { clientFor, joinAt, memberAt, SMALL_PHOTO } from '../harness/client.js';
import { community, refused, sandbox, succeeds } from '../harness/community.js';
import { allRows, POSTGRES_URL, rowsOf } from '../harness/database.js';
import { DAY_MS } from '../src/db/rows.js';

const MEMBER_ROUTES = [
  'POST /auth/sign-out',
  'DELETE /account',
  'GET /posts',
  'POST /posts',
  'GET /posts/id',
  'DELETE /posts/id',
  'POST /posts/id/comments',
  'DELETE /comments/id',
  'PUT /posts/id/reactions',
  'POST /media',
  'GET /media/id',
  'POST /devices',
  'GET /pushes',
  'POST /pushes/confirm',
  'POST /reports',
  'GET /blocks',
  'PUT /blocks/id',
  'DELETE /blocks/id',
];

test('every route but health and sign-in needs a live token', async (t) => {
  const { guest, url } = await community(t);
  for (const call of [guest, clientFor(url, 'made-up')])
    for (const route of MEMBER_ROUTES)
      await refused(call(...route.split(' ')), 401, 'Sign in to continue.');
});

test('signing out ends that session and its device, and no other', async (t) => {
  const { author, guest, url, db } = await community(t);
  const elsewhere = memberAt(url, await guest('POST', '/auth/email', author.login));
  await author.addDevice('phone');
  await elsewhere.addDevice('tablet');
  await succeeds(author.call('POST', '/auth/sign-out'));
  await refused(author.call('GET', '/posts'), 401);
  await succeeds(elsewhere.call('GET', '/posts'));
  assert.deepEqual(
    (await rowsOf(db, 'devices')).map(({ id }) => id),
    ['tablet'],
  );
});

test('a session lasts 90 days', async (t) => {
  const { author } = await community(t);
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 89 * DAY_MS });
  await succeeds(author.call('GET', '/posts'));
  t.mock.timers.tick(DAY_MS);
  await refused(author.call('GET', '/posts'), 401);
});

test('no answer shows an email', async (t) => {
  const { author, reader, post } = await community(t);
  await author.addDevice('phone');
  const answers = [await reader.comment(post), await reader.react(post, 'like')];
  answers.push(await reader.feed(), await author.open(post), await author.collect('phone'));
  await author.block(reader);
  answers.push(await author.call('GET', '/blocks'));
  assert.doesNotMatch(JSON.stringify(answers), /@/);
});

test('deleting an account leaves nothing of the member but a report with no reporter', async (t) => {
  const { author, reader, post, join, db } = await community(t);
  await author.addDevice('phone');
  const { rateWindows: _counted, healthProbes: _empty, ...before } = await allRows(db);

  const leaver = await join('Leaver');
  await leaver.addDevice('tablet');
  await leaver.upload(SMALL_PHOTO);
  const own = await leaver.post({ photoPath: (await leaver.upload(SMALL_PHOTO)).photoPath });
  for (const [member, target] of [
    [leaver, post],
    [author, own],
  ]) {
    await succeeds(member.comment(target));
    await succeeds(member.react(target, 'like'));
    await succeeds(member.report({ postId: target.id }));
  }
  await leaver.block(reader);
  await reader.block(leaver);
  for (const [table, rows] of Object.entries(before))
    assert.ok((await rowsOf(db, table)).length > rows.length, `${table} is not exercised`);

  await succeeds(leaver.call('DELETE', '/account'));
  const after = await allRows(db);
  for (const table of Object.keys(before).filter((name) => name !== 'reports'))
    assert.deepEqual(after[table], before[table], table);
  assert.deepEqual(
    after.reports.map(({ userId, postId }) => [userId, postId]),
    [[null, post.id]],
  );
  assert.ok(!JSON.stringify(after).includes(leaver.id));
  await refused(leaver.call('GET', '/posts'), 401);
});

test('the email of a deleted account can join again', async (t) => {
  const { author, guest } = await community(t);
  await author.call('DELETE', '/account');
  await refused(guest('POST', '/auth/email', author.login), 401);
  await succeeds(
    guest('POST', '/auth/email', { ...author.login, displayName: 'Author', create: true }),
  );
});

test('deleted words do not stay in the SQLite file', { skip: Boolean(POSTGRES_URL) }, async (t) => {
  const { spawn, env } = await sandbox(t);
  const server = await spawn();
  const author = await joinAt(server.url, 'Author');
  await author.post({ text: 'A private matter' });
  await author.call('DELETE', '/account');
  await server.stop();
  const file = readFileSync(`${env.DATA_DIR}/community.sqlite`);
  for (const words of ['A private matter', author.login.email]) assert.ok(!file.includes(words));
});
