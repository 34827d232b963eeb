import { Kysely, Migrator } from 'kysely';
import * as community from './migrations/001-community.js';
import * as limits from './migrations/002-limits.js';
import * as reports from './migrations/003-reports.js';
import * as relayed from './migrations/004-relayed.js';
import { connectPostgres } from './postgres.js';
import { connectSqlite } from './sqlite.js';

const MIGRATIONS = {
  '001-community': community,
  '002-limits': limits,
  '003-reports': reports,
  '004-relayed': relayed,
};

async function migrate(db, binaryType, name) {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([key, { up }]) => [
      key,
      { up: (trx) => up(trx, { binaryType }) },
    ]),
  );
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await (name ? migrator.migrateTo(name) : migrator.migrateToLatest());
  if (error) throw error;
}

/** Opens the database and migrates it: to the latest version, or only up to the one named. */
export async function openDatabase(config, lastMigration) {
  const connect = config.databaseUrl ? connectPostgres : connectSqlite;
  const { dialect, binaryType, atomically } = await connect(config);
  const db = new Kysely({ dialect });
  try {
    await atomically(() => migrate(db, binaryType, lastMigration));
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
