import { and, eq } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import type { BillingRecordStore } from './BillingRecordStore.ts';
import {
  referralCreditTable as credits,
  subscriptionPeriodTable as periods,
} from './billingTables.ts';

export function createPostgresBillingRecordStore(database: Database): BillingRecordStore {
  return {
    async savePeriod(period) {
      await database
        .insert(periods)
        .values(period)
        .onConflictDoUpdate({
          target: [periods.billingStore, periods.purchaseId, periods.periodId],
          set: period,
        });
    },

    async listUserPeriods(userId) {
      return database.select().from(periods).where(eq(periods.userId, userId));
    },

    async listPurchasePeriods(billingStore, purchaseId) {
      return database
        .select()
        .from(periods)
        .where(and(eq(periods.billingStore, billingStore), eq(periods.purchaseId, purchaseId)))
        .orderBy(periods.startsAt);
    },

    async insertReferralCredits(newCredits) {
      await database.insert(credits).values(newCredits);
    },

    async listReferralCredits(userId) {
      return database.select().from(credits).where(eq(credits.userId, userId));
    },
  };
}
