import type { BillingRecordStore } from '../../src/billing/BillingRecordStore.ts';
import type { MemoryTables } from './memoryTables.ts';

export function createMemoryBillingRecordStore(tables: MemoryTables): BillingRecordStore {
  const { periods, credits } = tables;

  return {
    async savePeriod(period) {
      periods.saveRow(`${period.billingStore}/${period.purchaseId}/${period.periodId}`, period);
    },

    async listUserPeriods(userId) {
      return periods.filterRows((period) => period.userId === userId);
    },

    async listPurchasePeriods(billingStore, purchaseId) {
      return periods
        .filterRows((row) => row.billingStore === billingStore && row.purchaseId === purchaseId)
        .sort((first, second) => first.startsAt.localeCompare(second.startsAt));
    },

    async insertReferralCredits(newCredits) {
      for (const row of newCredits) credits.saveRow(`${row.userId}/${row.referralId}`, row);
    },

    async listReferralCredits(userId) {
      return credits.filterRows((credit) => credit.userId === userId);
    },
  };
}
