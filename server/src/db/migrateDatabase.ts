import { join } from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';
import { CONNECTION_TIMEOUT_MS, createDatabase } from './database.ts';

export const MIGRATIONS_DIRECTORY = join(import.meta.dirname, 'migrations');

/** Applies the pending migrations in one transaction. Concurrent callers run in sequence. */
export async function migrateDatabase(
  databaseUrl: string,
  migrationsDirectory = MIGRATIONS_DIRECTORY,
): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('evenstep.migrations'))`);
    await migrate(createDatabase(client), { migrationsFolder: migrationsDirectory });
  } finally {
    // Closing the connection releases the advisory lock.
    await client.end();
  }
}
