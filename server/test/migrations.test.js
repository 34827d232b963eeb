import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { joinAt, memberAt } from '../harness/client.js';
import { sandbox, succeeds } from '../harness/community.js';
import { allRows } from '../harness/database.js';
import { listReports } from '../src/store/reports.js';

// Written by the server as it was at migration 001. Only the dates were moved.
const { logins, tables } = JSON.parse(
  readFileSync(new URL('../harness/database-001.json', import.meta.url)),
);
tables.photos.forEach((photo) => (photo.bytes = Buffer.from(photo.bytes, 'base64')));

const withoutId = ({ id: _id, ...row }) => row;

async function firstVersion(t) {
  const box = await sandbox(t);
  const db = await box.open('001-community');
  for (const [name, rows] of Object.entries(tables))
    await db.insertInto(name).values(rows).execute();
  return { ...box, db };
}

async function upgraded(t) {
  const server = await (await firstVersion(t)).serve();
  const [author, reader] = [logins.author, logins.reader].map((login) =>
    memberAt(server.url, login),
  );
  return { ...server, author, reader, post: tables.posts[0] };
}

test('a database of migration 001, with rows in every table, keeps them all', async (t) => {
  const { db, open } = await firstVersion(t);
  assert.deepEqual(await allRows(db), tables);
  const rows = await allRows(await open());
  const { reports, pushes, ...unchanged } = tables;
  for (const name of Object.keys(unchanged)) assert.deepEqual(rows[name], tables[name], name);
  assert.deepEqual(rows.reports.map(withoutId), reports.map(withoutId));
  assert.deepEqual(
    rows.pushes,
    pushes.map((push) => ({ ...push, relayedAt: null })),
  );
});

test('reports of migration 002 count once each, and then outlive their reporter', async (t) => {
  const box = await firstVersion(t);
  const db = await box.open('002-limits');
  const [{ userId, postId }] = tables.reports;
  const commentId = tables.comments[0].id;
  const createdAt = '2026-01-01T00:00:00.000Z';
  // Migration 002's server named reports differently, so one member could report a post twice.
  await db
    .insertInto('reports')
    .values([
      { id: `${userId}:post:${postId}`, userId, postId, createdAt },
      {
        id: `${logins.author.id}:comment:${commentId}`,
        userId: logins.author.id,
        commentId,
        createdAt,
      },
    ])
    .execute();
  const { url } = await box.serve();
  const listed = async () =>
    (await listReports(db)).map(({ id, reports, reportedAt }) => [id, reports, reportedAt]);
  const postReport = [postId, 1, tables.reports[0].createdAt];
  assert.deepEqual(await listed(), [postReport, [commentId, 1, createdAt]]);

  await succeeds(memberAt(url, logins.reader).call('DELETE', '/account'));
  assert.deepEqual(await listed(), [postReport]);
  assert.ok(!JSON.stringify(await allRows(db)).includes(userId));
});

test('its sessions, posts, photos, blocks, reports and pushes are all served', async (t) => {
  const { author, reader, post, db } = await upgraded(t);
  const { text, comments, myReaction, photoPath } = await reader.open(post);
  assert.deepEqual([text, comments[0].text, myReaction], ['Week four 💪', 'Well done', 'support']);
  assert.deepEqual((await reader.call('GET', photoPath)).bytes, tables.photos[0].bytes);
  assert.equal((await author.call('GET', '/blocks')).members[0].displayName, 'Seller');
  assert.equal((await author.collect('phone')).length, 2);
  await reader.report({ postId: post.id });
  assert.deepEqual(
    (await listReports(db)).map(({ id, reports }) => [id, reports]),
    [[post.id, 1]],
  );
});

test('its passwords still sign in, one with a decomposed accent too', async (t) => {
  const { guest } = await upgraded(t);
  for (const { email, password, id } of Object.values(logins))
    assert.equal((await guest('POST', '/auth/email', { email, password })).user.id, id);
});

test('its reactions are not announced a second time', async (t) => {
  const { author, reader, post } = await upgraded(t);
  await author.collect('phone');
  for (const kind of [null, 'like']) await succeeds(reader.react(post, kind));
  assert.deepEqual(await author.collect('phone'), []);
});

test('a migration that fails halfway leaves nothing behind, and can run again', async (t) => {
  const { db, open } = await firstVersion(t);
  await db.schema.createIndex('reports_userId').on('reports').column('userId').execute();
  await assert.rejects(open(), /already exists/);
  assert.deepEqual(await allRows(db), tables);
  await db.schema.dropIndex('reports_userId').execute();
  await assert.doesNotReject(open());
});

test('instances that start together on an empty database all come up', async (t) => {
  const { spawn } = await sandbox(t);
  const servers = await Promise.all([spawn(), spawn(), spawn(), spawn()]);
  const author = await joinAt(servers[0].url, 'Author');
  for (const { url } of servers) await succeeds(memberAt(url, author).post());
  assert.equal((await author.feed()).length, 4);
});
