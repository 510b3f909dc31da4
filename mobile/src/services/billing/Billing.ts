import type { BillingStore, Plan } from '@evenstep/core';

export interface StorePurchase {
  id: string;
  /** Opaque to the app. Only the server verifies it. */
  proof: string;
  /** False until the server has stored the purchase. */
  isFinished: boolean;
}

export type BillingFailure =
  'cancelled' | 'pending' | 'refused' | 'offline' | 'unavailable' | 'alreadyOwned';

/** A store request that ended without a result. */
export class BillingError extends Error {
  override readonly name = 'BillingError';
  readonly reason: BillingFailure;

  constructor(reason: BillingFailure, cause?: unknown) {
    super(`The store request failed with reason ${reason}`, { cause });
    this.reason = reason;
  }
}

/** The phone's app store. Each method rejects with a `BillingError` for an expected failure. */
export interface Billing {
  store: BillingStore;
  getPlans(): Promise<Plan[]>;
  /** Subscribes to `plan`. Without a `plan.trialDuration`, the store charges at once. */
  startTrial(plan: Plan, billingId: string): Promise<StorePurchase>;
  /** Returns the store account's active and unfinished purchases, without a prompt. */
  getEntitlement(): Promise<StorePurchase[]>;
  /** Like `getEntitlement`, after a refresh that can ask for the store account's password. */
  restorePurchases(): Promise<StorePurchase[]>;
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Reports a renewal or a late approval. Returns the function that removes the listener. */
  addPurchaseListener(listener: () => void): () => void;
}
