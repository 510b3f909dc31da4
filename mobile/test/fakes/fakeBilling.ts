import type { BillingStore, Plan } from '@evenstep/core';
import { createSamplePlans, createSamplePurchase } from '../../dev/standIns/samplePurchases.ts';
import {
  BillingError,
  type BillingFailure,
  type StorePurchase,
} from '../../src/services/billing/Billing.ts';

/** A store account that is eligible for one trial and approves each purchase. */
export function createFakeBilling(getNow: () => Date) {
  const listeners = new Set<() => void>();

  const billing = {
    store: 'apple' as BillingStore,
    purchases: [] as StorePurchase[],
    isTrialEligible: true,
    /** Each listed method rejects with the given reason. */
    failures: {} as Partial<Record<'getPlans' | 'startTrial' | 'restorePurchases', BillingFailure>>,

    async getPlans() {
      if (billing.failures.getPlans) throw new BillingError(billing.failures.getPlans);
      return createSamplePlans(billing.isTrialEligible);
    },
    async startTrial(plan: Plan, billingId: string) {
      if (billing.failures.startTrial) throw new BillingError(billing.failures.startTrial);
      return billing.addPurchase(billingId, plan);
    },
    getEntitlement: async () => billing.purchases,
    async restorePurchases() {
      const reason = billing.failures.restorePurchases;
      if (reason) throw new BillingError(reason);
      return billing.purchases;
    },
    async finishPurchase({ id }: StorePurchase) {
      billing.purchases = billing.purchases.map((purchase) =>
        purchase.id === id ? { ...purchase, isFinished: true } : purchase,
      );
    },
    addPurchaseListener(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    /** Records a purchase in the store without notifying the app. */
    addPurchase(billingId: string, plan: Plan = createSamplePlans(billing.isTrialEligible)[0]) {
      const purchase = createSamplePurchase(plan, billingId, getNow());
      billing.purchases = [...billing.purchases, purchase];
      billing.isTrialEligible = false;
      return purchase;
    },
    notifyListeners() {
      for (const listener of listeners) listener();
    },
  };
  return billing;
}
