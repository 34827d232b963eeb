import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { sql } from 'kysely';
import sharp from 'sharp';
import { community, refused, sandbox, succeeds } from '../harness/community.js';
import { POSTGRES_URL, rowsOf } from '../harness/database.js';

const raw = { width: 600, height: 600, channels: 3 };
const PHOTO = await sharp(randomBytes(600 * 600 * 3), { raw })
  .jpeg()
  .toBuffer();

/** Each makes the database refuse a large write as a full disk does, and answers how to undo that. */
async function fillSqlite(db) {
  await sql`pragma max_page_count = 1`.execute(db);
  return () => sql`pragma max_page_count = 1000000`.execute(db);
}

async function fillPostgres(db) {
  await sql`create function no_room() returns trigger language plpgsql as
    'begin raise disk_full; end'`.execute(db);
  for (const table of ['photos', 'healthProbes'])
    await sql`create trigger no_room before insert on ${sql.table(table)} for each row
      when (length(new.bytes) > 1000) execute function no_room()`.execute(db);
  return () => sql`drop function no_room cascade`.execute(db);
}

test('health needs no token, and leaves nothing behind', async (t) => {
  const { guest, db } = await (await sandbox(t)).serve();
  assert.equal((await guest('GET', '/health')).ok, true);
  await succeeds(guest('HEAD', '/health'));
  assert.deepEqual(await rowsOf(db, 'healthProbes'), []);
});

test('health fails while the database answers reads but no write', async (t) => {
  const { guest, author, db } = await community(t);
  await db.schema.dropTable('healthProbes').execute();
  await succeeds(author.call('GET', '/posts'));
  await refused(guest('GET', '/health'), 503);
});

test('a full disk is said as such, and health fails until there is room again', async (t) => {
  const { guest, author, db } = await community(t);
  const makeRoom = await (POSTGRES_URL ? fillPostgres : fillSqlite)(db);
  await refused(author.upload(PHOTO), 500, 'The community server’s disk is full. Try again later.');
  for (let check = 0; check < 2; check++)
    await refused(
      guest('GET', '/health'),
      503,
      'The community server cannot save anything just now.',
    );
  await makeRoom();
  await succeeds(guest('GET', '/health'));
  await succeeds(author.upload(PHOTO));
});

/** Makes each new upload's file the system's device that is always full. */
function fillUploadFolder(t) {
  const { mkdtemp } = fs;
  return t.mock.method(fs, 'mkdtemp', async (prefix) => {
    const folder = await mkdtemp(prefix);
    await fs.symlink('/dev/full', `${folder}/photo`);
    return folder;
  });
}

/** Like a browser or a phone, it sends all of the upload before it reads the answer. */
async function uploadWhole(url, { token }, bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), 'photo.jpg');
  const body = new Response(form);
  const headers = { ...Object.fromEntries(body.headers), authorization: `Bearer ${token}` };
  const payload = Buffer.from(await body.arrayBuffer());
  const call = request(`${url}/media`, { method: 'POST', headers }).end(payload);
  const [[response]] = await Promise.all([once(call, 'response'), once(call, 'finish')]);
  return json(response);
}

test('so is a full disk under the uploads alone', { skip: !existsSync('/dev/full') }, async (t) => {
  const { guest, author, url } = await community(t);
  const full = fillUploadFolder(t);
  const { error } = await uploadWhole(url, author, Buffer.alloc(10e6));
  assert.equal(error.code, 'disk_full');
  await refused(guest('GET', '/health'), 503);
  full.mock.restore();
  await succeeds(guest('GET', '/health'));
});
