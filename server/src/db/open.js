import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { Kysely, Migrator, PostgresDialect, SqliteDialect } from 'kysely';
import * as community from './migrations/001-community.js';

const MIGRATIONS = { '001-community': community };

async function postgres({ databaseUrl }) {
  const { default: pg } = await import('pg');
  const pool = new pg.Pool({ connectionString: databaseUrl });
  // Without a listener, losing an idle connection would end the process.
  pool.on('error', (error) => console.error(`Database connection lost: ${error.message}`));
  return { dialect: new PostgresDialect({ pool }), binaryType: 'bytea' };
}

async function sqlite({ dataDir }) {
  const { default: Database } = await import('better-sqlite3');
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Database(path.join(dataDir, 'community.sqlite'));
  ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON'].forEach((setting) =>
    database.pragma(setting),
  );
  return { dialect: new SqliteDialect({ database }), binaryType: 'blob' };
}

export async function openDatabase(config) {
  const { dialect, binaryType } = await (config.databaseUrl ? postgres : sqlite)(config);
  const db = new Kysely({ dialect });
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, { up }]) => [
      name,
      { up: (trx) => up(trx, { binaryType }) },
    ]),
  );
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
