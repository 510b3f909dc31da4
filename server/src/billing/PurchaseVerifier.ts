import { ApiError } from '../http/ApiError.ts';
import type { StoredPeriod } from './BillingRecordStore.ts';

export interface VerifiedPurchase {
  period: Omit<StoredPeriod, 'userId'>;
  /** The account's `billingId`, as attached to the purchase. Absent if bought outside the app. */
  billingId?: string | null;
  /** The purchase that this one replaces, after a change of plan. */
  replacedPurchaseId?: string | null;
  /** Present while the app store awaits confirmation that the purchase was granted. */
  acknowledgePurchase?: () => Promise<void>;
}

export interface StoreNotification {
  body: unknown;
  bearerToken: string | null;
}

/** Authenticates data from one app store. Both methods throw an `ApiError` for invalid input. */
export interface PurchaseVerifier {
  verifyProof(proof: string): Promise<VerifiedPurchase>;
  /** Returns null for an authentic notification that reports no subscription period. */
  verifyNotification(notification: StoreNotification): Promise<VerifiedPurchase | null>;
}

export function createInvalidPurchaseError(cause?: unknown): ApiError {
  return new ApiError(400, 'invalid_purchase', 'The store didn’t confirm this purchase.', {
    cause,
  });
}

export function createInvalidNotificationError(cause?: unknown): ApiError {
  return new ApiError(400, 'invalid_notification', 'Notification verification failed.', { cause });
}
