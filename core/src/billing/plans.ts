export const BILLING_STORES = ['apple', 'google'] as const;
export type BillingStore = (typeof BILLING_STORES)[number];

/** The subscription product ids, which are the same in App Store Connect and the Play Console. */
export const PLAN_PRODUCT_IDS = {
  monthly: 'evenstep.pro.monthly',
  annual: 'evenstep.pro.annual',
} as const;

export const TRIAL_DAYS = 15;

export function isPlanProductId(productId: string): boolean {
  return Object.values<string>(PLAN_PRODUCT_IDS).includes(productId);
}
