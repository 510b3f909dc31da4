import type { BillingStore } from '@evenstep/core';
import type { referralCreditTable, subscriptionPeriodTable } from './billingTables.ts';

export type StoredPeriod = typeof subscriptionPeriodTable.$inferSelect;
export type ReferralCredit = typeof referralCreditTable.$inferSelect;

export interface BillingRecordStore {
  /** Replaces the period with the same `billingStore`, `purchaseId` and `periodId`. */
  savePeriod(period: StoredPeriod): Promise<void>;
  listUserPeriods(userId: string): Promise<StoredPeriod[]>;
  /** Returns the periods in order of `startsAt`. */
  listPurchasePeriods(billingStore: BillingStore, purchaseId: string): Promise<StoredPeriod[]>;
  insertReferralCredits(credits: ReferralCredit[]): Promise<void>;
  listReferralCredits(userId: string): Promise<ReferralCredit[]>;
}
