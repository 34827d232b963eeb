import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SMALL_PHOTO } from '../harness/client.js';
import { community } from '../harness/community.js';
import { allRows } from '../harness/database.js';
import { DAY_MS } from '../src/db/rows.js';
import { sweep } from '../src/store/sweep.js';

async function sweptAfter(t, days) {
  const { author, reader, post, db } = await community(t);
  await author.addDevice('phone');
  await reader.comment(post);
  await author.upload(SMALL_PHOTO);
  await author.post({ photoPath: (await author.upload(SMALL_PHOTO)).photoPath });
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + days * DAY_MS + 1 });
  await sweep(db);
  const tables = Object.entries(await allRows(db)).filter(([, rows]) => rows.length > 0);
  return Object.fromEntries(tables.map(([name, rows]) => [name, rows.length]));
}

const FOR_GOOD = { users: 2, posts: 2, comments: 1, photos: 1 };
const SIGNED_IN = { sessions: 2, devices: 1 };

test('within a week, only spent rate counts are swept', async (t) => {
  assert.deepEqual(await sweptAfter(t, 6), { ...FOR_GOOD, ...SIGNED_IN, pushes: 1, photos: 2 });
});

test('after a week, so are waiting pushes and photos that were never posted', async (t) => {
  assert.deepEqual(await sweptAfter(t, 7), { ...FOR_GOOD, ...SIGNED_IN });
});

test('after 90 days, so are sessions and their devices', async (t) => {
  assert.deepEqual(await sweptAfter(t, 90), FOR_GOOD);
});
