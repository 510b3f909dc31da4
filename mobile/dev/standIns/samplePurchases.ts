import { PLAN_PRODUCT_IDS, TRIAL_DAYS, type Plan } from '@evenstep/core';
import { add } from 'date-fns/add';
import { randomUUID } from 'expo-crypto';
import type { StorePurchase } from '../../src/services/billing/Billing.ts';

const PLAN_DURATIONS = { annual: { years: 1 }, monthly: { months: 1 } };

export function createSamplePlans(isTrialEligible: boolean): Plan[] {
  const trialDuration = isTrialEligible ? { days: TRIAL_DAYS } : null;
  return [
    { id: 'annual', priceText: '$49.99', priceAmount: 49.99, trialDuration },
    { id: 'monthly', priceText: '$7.99', priceAmount: 7.99, trialDuration },
  ];
}

/** Returns a purchase with the unsigned proof that the dev server accepts. */
export function createSamplePurchase(plan: Plan, billingId: string, now: Date): StorePurchase {
  const purchaseId = randomUUID();
  const proof = JSON.stringify({
    purchaseId,
    productId: PLAN_PRODUCT_IDS[plan.id],
    billingId,
    isTrial: plan.trialDuration !== null,
    expiresAt: add(now, plan.trialDuration ?? PLAN_DURATIONS[plan.id]).toISOString(),
  });
  return { id: purchaseId, proof, isFinished: false };
}
