import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns.ts';

export const rateLimitTable = pgTable(
  'rate_limits',
  {
    subjectHash: text().notNull(),
    name: text().notNull(),
    count: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.subjectHash, table.name] })],
);
