import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import {
  DRIZZLE_OPTIONS,
  type Database,
} from '../../mobile/src/services/databaseFiles/DatabaseFiles.ts';
import { PROJECT_DIRECTORY } from './paths.ts';

/** Opens the app's database in Node, with the app's migrations applied. */
export function openPhoneDatabase(filePath = ':memory:'): Database {
  const database = drizzle(new Sqlite(filePath), DRIZZLE_OPTIONS);
  migrate(database, { migrationsFolder: path.join(PROJECT_DIRECTORY, 'mobile/src/db/migrations') });
  return database;
}
