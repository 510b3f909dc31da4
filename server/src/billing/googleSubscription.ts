import type { Instant } from '@evenstep/core';
import type { androidpublisher_v3 as playApi } from '@googleapis/androidpublisher';
import { min } from 'date-fns/min';
import { hashToken } from '../auth/secrets.ts';
import type { VerifiedPurchase } from './PurchaseVerifier.ts';

export type GoogleSubscription = playApi.Schema$SubscriptionPurchaseV2;

// CANCELED means that the subscription will not renew, not that it has ended.
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

/** Returns null for a subscription that has not started because its payment is incomplete. */
export function toGooglePurchase(
  purchaseToken: string,
  subscription: GoogleSubscription,
  fetchedAt: Instant,
): VerifiedPurchase | null {
  const { startTime, subscriptionState, linkedPurchaseToken, lineItems = [] } = subscription;
  // A deferred change of plan has two line items; the one in force expires last.
  const lineItem = lineItems
    .toSorted((first, second) => (first.expiryTime ?? '').localeCompare(second.expiryTime ?? ''))
    .at(-1);
  if (!startTime || !lineItem?.expiryTime || !lineItem.productId) return null;

  const purchaseId = hashToken(purchaseToken);
  const expiresAt = new Date(lineItem.expiryTime).toISOString();
  const isEntitled = ENTITLED_STATES.includes(subscriptionState ?? '');

  return {
    billingId: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    replacedPurchaseId: linkedPurchaseToken && hashToken(linkedPurchaseToken),
    period: {
      billingStore: 'google',
      purchaseId,
      // Google reports one period for each token, and extends it at each renewal.
      periodId: purchaseId,
      productId: lineItem.productId,
      isTrial: lineItem.offerPhase?.freeTrial !== undefined,
      isSandbox: subscription.testPurchase !== undefined,
      startsAt: new Date(startTime).toISOString(),
      expiresAt,
      revokedAt: isEntitled ? null : min([expiresAt, fetchedAt]).toISOString(),
      reportedAt: fetchedAt,
    },
  };
}
