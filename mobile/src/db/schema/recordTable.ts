import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  text,
  type IndexBuilder,
  type SQLiteColumn,
} from 'drizzle-orm/sqlite-core';

export const SYNC_COLUMNS = {
  updatedAt: text().notNull(),
  /** True until the server has answered for this `updatedAt`. */
  isPending: integer({ mode: 'boolean' }).notNull(),
  rejectionReason: text(),
};

export const RECORD_COLUMNS = { id: text().primaryKey(), ...SYNC_COLUMNS };

/** SQLite uses a partial index only for a query that repeats its condition. */
export const IS_UNSYNCED = sql`(is_pending = 1 or rejection_reason is not null)`;

export function createUnsyncedIndex(
  tableName: string,
  table: { updatedAt: SQLiteColumn },
): IndexBuilder {
  return index(`${tableName}_unsynced`).on(table.updatedAt).where(IS_UNSYNCED);
}
