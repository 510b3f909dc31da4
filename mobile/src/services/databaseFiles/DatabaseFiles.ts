import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** A Drizzle database or transaction on any synchronous SQLite driver. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

/** Must match `casing` in drizzle.config.ts. */
export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** One SQLite file for each account. */
export interface DatabaseFiles {
  /** Creates the file when it does not exist. */
  openDatabase(accountId: string): Promise<Database>;
  /** Closes and deletes the file of a database that was opened. */
  deleteDatabase(accountId: string): Promise<void>;
}
