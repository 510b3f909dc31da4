import { bigint, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { ownerColumns } from '../account/userTable.ts';
import { instant } from '../db/columns.ts';

export const bearerTokenTable = pgTable(
  'bearer_tokens',
  {
    tokenHash: text().primaryKey(),
    ...ownerColumns,
    createdAt: instant().notNull(),
    lastPushNumber: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const signInCodeTable = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: instant().notNull(),
});

export const nonceTable = pgTable('nonces', {
  nonceHash: text().primaryKey(),
  expiresAt: instant().notNull(),
});
