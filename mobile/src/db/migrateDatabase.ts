import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { Database } from '../services/databaseFiles/DatabaseFiles.ts';
import migrations from './migrations/migrations.js';

/** Applies the missing migrations in one transaction. */
export function migrateDatabase(database: Database): Promise<void> {
  // This migrator reads bundled SQL and works with every synchronous driver.
  return migrate(database as ExpoSQLiteDatabase, migrations);
}
