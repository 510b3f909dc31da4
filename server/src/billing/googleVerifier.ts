import { androidpublisher, type GlobalOptions } from '@googleapis/androidpublisher';
import { z } from 'zod';
import { ApiError } from '../http/ApiError.ts';
import { verifyGoogleNotification, type PushAuthentication } from './googleNotification.ts';
import { toGooglePurchase, type GoogleSubscription } from './googleSubscription.ts';
import {
  createInvalidPurchaseError,
  type PurchaseVerifier,
  type VerifiedPurchase,
} from './PurchaseVerifier.ts';

interface GoogleVerifierOptions {
  packageName: string;
  clientOptions: Pick<GlobalOptions, 'auth' | 'rootUrl'>;
  pushAuthentication: PushAuthentication;
  getNow: () => Date;
}

const REQUEST_TIMEOUT_MS = 10_000;
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/;

// Google answers 410 for a subscription that expired more than 60 days ago.
const unknownTokenErrorSchema = z.object({
  status: z.literal([400, 404, 410]),
  // The OAuth endpoint also answers 400, for an invalid service account key.
  config: z.object({ method: z.literal('GET') }),
});

function createUnavailableError(cause: unknown): ApiError {
  const message = 'Google Play couldn’t confirm this purchase just now. Please try again.';
  return new ApiError(502, 'store_unavailable', message, { cause });
}

export function createGoogleVerifier({
  packageName,
  clientOptions,
  pushAuthentication,
  getNow,
}: GoogleVerifierOptions): PurchaseVerifier {
  const { purchases } = androidpublisher({
    ...clientOptions,
    version: 'v3',
    timeout: REQUEST_TIMEOUT_MS,
    retryConfig: { retry: 2, httpMethodsToRetry: ['GET', 'POST'] },
  });

  async function fetchSubscription(token: string): Promise<GoogleSubscription | null> {
    if (!PURCHASE_TOKEN_PATTERN.test(token)) return null;
    try {
      return (await purchases.subscriptionsv2.get({ packageName, token })).data;
    } catch (error) {
      if (unknownTokenErrorSchema.safeParse(error).success) return null;
      throw createUnavailableError(error);
    }
  }

  async function acknowledgePurchase(token: string, subscriptionId: string): Promise<void> {
    try {
      await purchases.subscriptions.acknowledge({
        packageName,
        subscriptionId,
        token,
        requestBody: {},
      });
    } catch (error) {
      throw createUnavailableError(error);
    }
  }

  async function fetchPurchase(token: string): Promise<VerifiedPurchase | 'unknown' | 'pending'> {
    const fetchedAt = getNow().toISOString();
    const subscription = await fetchSubscription(token);
    if (!subscription) return 'unknown';

    const purchase = toGooglePurchase(token, subscription, fetchedAt);
    if (!purchase) return 'pending';

    const { productId, revokedAt } = purchase.period;
    const isUnacknowledged = subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    if (!isUnacknowledged || revokedAt !== null) return purchase;
    return { ...purchase, acknowledgePurchase: () => acknowledgePurchase(token, productId) };
  }

  return {
    async verifyProof(proof) {
      const purchase = await fetchPurchase(proof);
      if (purchase === 'unknown') throw createInvalidPurchaseError();
      if (purchase !== 'pending') return purchase;
      throw new ApiError(409, 'purchase_pending', 'Pro starts once your payment is complete.');
    },

    // A notification holds no expiry, so the subscription is always fetched again.
    async verifyNotification(notification) {
      const token = await verifyGoogleNotification(notification, pushAuthentication, getNow());
      const purchase = token === null ? null : await fetchPurchase(token);
      return typeof purchase === 'string' ? null : purchase;
    },
  };
}
