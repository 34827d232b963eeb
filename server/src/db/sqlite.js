import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { SqliteDialect } from 'kysely';

const SETTINGS = ['synchronous = FULL', 'foreign_keys = ON', 'secure_delete = ON'];

export const sqliteFile = ({ dataDir }) => path.resolve(dataDir, 'community.sqlite');

/** SQLite does not wait its turn when two processes switch a new file to WAL at once. */
async function switchToWal(database, triesLeft = 20) {
  try {
    database.pragma('journal_mode = WAL');
  } catch (error) {
    if (error.code !== 'SQLITE_BUSY' || triesLeft === 0) throw error;
    await sleep(50);
    await switchToWal(database, triesLeft - 1);
  }
}

export async function connectSqlite(config) {
  const { default: Database } = await import('better-sqlite3');
  mkdirSync(config.dataDir, { recursive: true, mode: 0o700 });
  const database = new Database(sqliteFile(config));
  await switchToWal(database);
  SETTINGS.forEach((setting) => database.pragma(setting));
  return {
    dialect: new SqliteDialect({ database }),
    binaryType: 'blob',
    // Kysely migrates SQLite with no lock or transaction, so a kill could leave half a schema.
    // On failure the caller closes the database, which rolls back.
    async atomically(migrate) {
      database.exec('begin immediate');
      await migrate();
      database.exec('commit');
    },
  };
}
