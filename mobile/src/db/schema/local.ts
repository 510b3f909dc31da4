import type { RecordType } from '@evenstep/core';
import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createUnsyncedIndex, SYNC_COLUMNS } from './recordTable.ts';

/** A record has a row in its own table or a tombstone, never both. */
export const tombstones = sqliteTable(
  'tombstones',
  {
    recordType: text().$type<RecordType>().notNull(),
    id: text().notNull(),
    ...SYNC_COLUMNS,
  },
  (table) => [
    primaryKey({ columns: [table.recordType, table.id] }),
    createUnsyncedIndex('tombstones', table),
  ],
);

/** Values that stay on this phone. */
export const settings = sqliteTable('settings', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});
