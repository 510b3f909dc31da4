import { bigint, boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns.ts';

export const userTable = pgTable('users', {
  id: uuid().primaryKey(),
  email: text().unique(),
  appleSubject: text().unique('users_apple_subject_unique'),
  encryptedAppleRefreshToken: text(),
  referralCode: text().notNull().unique('users_referral_code_unique'),
  billingId: uuid().notNull().unique('users_billing_id_unique'),
  hasAiConsent: boolean().notNull(),
  /** The version counter of the account's records. */
  latestVersion: bigint({ mode: 'number' }).notNull(),
  createdAt: instant().notNull(),
});

/** Spread into every table of account data, so that deleting the user deletes its rows. */
export const ownerColumns = {
  userId: uuid()
    .notNull()
    .references(() => userTable.id, { onDelete: 'cascade' }),
};
