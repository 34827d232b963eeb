import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import pg from 'pg';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export async function askPostgres(query, values) {
  const admin = new pg.Client(POSTGRES_URL);
  await admin.connect();
  try {
    return (await admin.query(query, values)).rows;
  } finally {
    await admin.end();
  }
}

/** Settings for an empty database: a SQLite folder, or one made through TEST_DATABASE_URL. */
export async function scratchDatabase() {
  const name = `scratch_${randomUUID().replaceAll('-', '')}`;
  const env = {
    DATA_DIR: mkdtempSync(path.join(os.tmpdir(), 'community-')),
    SIGN_INS_PER_MINUTE: '1000000',
    WRITES_PER_MINUTE: '1000000',
  };
  if (POSTGRES_URL) {
    await askPostgres(`create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(POSTGRES_URL), { pathname: name }).href;
  }
  async function drop() {
    rmSync(env.DATA_DIR, { recursive: true });
    if (POSTGRES_URL) await askPostgres(`drop database ${name} with (force)`);
  }
  return { name, env, drop };
}

export const rowsOf = (db, table) => db.selectFrom(table).selectAll().execute();

export async function allRows(db) {
  const tables = await db.introspection.getTables();
  return Object.fromEntries(
    await Promise.all(tables.map(async ({ name }) => [name, await rowsOf(db, name)])),
  );
}

/** Inserts `count` rows made by `toRow(n, createdAt)`, a second apart and in the past. */
export async function insertMany(db, table, count, toRow) {
  const first = Date.now() - count * 1000;
  const rows = Array.from({ length: count }, (_, n) =>
    toRow(n, new Date(first + n * 1000).toISOString()),
  );
  while (rows.length > 0) await db.insertInto(table).values(rows.splice(0, 1000)).execute();
}
