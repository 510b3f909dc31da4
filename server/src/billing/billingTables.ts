import { BILLING_STORES } from '@evenstep/core';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { ownerColumns } from '../account/userTable.ts';
import { instant } from '../db/columns.ts';

export const subscriptionPeriodTable = pgTable(
  'subscription_periods',
  {
    ...ownerColumns,
    billingStore: text({ enum: BILLING_STORES }).notNull(),
    /** Identifies the subscription across its renewals. */
    purchaseId: text().notNull(),
    periodId: text().notNull(),
    productId: text().notNull(),
    isTrial: boolean().notNull(),
    isSandbox: boolean().notNull(),
    startsAt: instant().notNull(),
    expiresAt: instant().notNull(),
    revokedAt: instant(),
    /** When the app store reported this state. */
    reportedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'subscription_periods_pk',
      columns: [table.billingStore, table.purchaseId, table.periodId],
    }),
    index().on(table.userId),
  ],
);

/** A referral has one row for each party, so deleting one account keeps the other's credit. */
export const referralCreditTable = pgTable(
  'referral_credits',
  {
    ...ownerColumns,
    referralId: uuid().notNull(),
    role: text({ enum: ['referrer', 'referee'] }).notNull(),
    redeemedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.referralId] }),
    uniqueIndex('referral_credits_referee_unique')
      .on(table.userId)
      .where(sql`${table.role} = 'referee'`),
  ],
);
