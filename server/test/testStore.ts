import { afterAll } from 'vitest';
import { migrateDatabase } from '../src/db/migrateDatabase.ts';
import { createPostgresStore } from '../src/db/postgresStore.ts';
import { createTestDatabase } from './testDatabase.ts';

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

  await migrateDatabase(database.url);
  return { store, databaseUrl: database.url };
}
