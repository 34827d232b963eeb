import { PostgresDialect } from 'kysely';

export async function connectPostgres({ databaseUrl }) {
  const { default: pg } = await import('pg');
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  // Without these listeners a lost connection, idle or in use, would end the process.
  pool.on('error', (error) => console.error(`Database connection lost: ${error.message}`));
  pool.on('connect', (client) => client.on('error', () => {}));
  return {
    dialect: new PostgresDialect({ pool }),
    binaryType: 'bytea',
    // Kysely gives a migration its own lock and transaction here.
    atomically: (migrate) => migrate(),
  };
}
