import { afterAll, vi } from 'vitest';
import { migrateDatabase } from '../src/db/migrateDatabase.ts';
import { createPostgresStore } from '../src/db/postgresStore.ts';
import { createTestDatabase, runQuery } from './testDatabase.ts';

// Non-default values expose any dependence on the operator's PostgreSQL configuration.
const DATABASE_SETTINGS = [
  `TimeZone = 'America/St_Johns'`,
  `DateStyle = 'SQL, DMY'`,
  `extra_float_digits = 0`,
  `default_transaction_isolation = 'repeatable read'`,
];

/** Returns a store on a new PostgreSQL database, which is dropped after the file's tests. */
export async function createTestStore() {
  const database = await createTestDatabase();
  let isClosed = false;
  const store = createPostgresStore(database.url, (error) => {
    // Dropping the database terminates the connections that are still closing.
    if (!isClosed) throw error;
  });
  afterAll(async () => {
    isClosed = true;
    await store.close();
    await database.drop();
  });

  const name = new URL(database.url).pathname.slice(1);
  const statements = DATABASE_SETTINGS.map((setting) => `alter database ${name} set ${setting}`);
  await runQuery(database.url, statements.join(';'));
  await migrateDatabase(database.url);
  return { store, databaseUrl: database.url };
}

/** Resolves when a statement on the database is blocked by a lock. */
export async function waitForLockWaiter(databaseUrl: string) {
  const statement = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await vi.waitUntil(async () => (await runQuery(databaseUrl, statement)).length > 0, 20_000);
}
