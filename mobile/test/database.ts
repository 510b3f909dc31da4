import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { migrateDatabase } from '../src/db/migrateDatabase.ts';
import { DRIZZLE_OPTIONS } from '../src/services/databaseFiles/DatabaseFiles.ts';

/** Returns an in-memory SQLite database with the real migrations applied. */
export async function createTestDatabase() {
  const database = drizzle(new Sqlite(':memory:'), DRIZZLE_OPTIONS);
  await migrateDatabase(database);
  return database;
}
