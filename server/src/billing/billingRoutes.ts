import {
  BILLING_STORES,
  isPlanProductId,
  purchaseRequestSchema,
  type BillingStore,
} from '@evenstep/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { getAccount } from '../account/getAccount.ts';
import { findBearerToken } from '../auth/bearerTokens.ts';
import type { Dependencies } from '../Dependencies.ts';
import { ApiError } from '../http/ApiError.ts';
import { limitByUser } from '../rateLimits/rateLimits.ts';
import { createInvalidPurchaseError, type PurchaseVerifier } from './PurchaseVerifier.ts';
import { recordPurchase } from './recordPurchase.ts';

const PURCHASE_LIMIT = { name: 'purchase', maxCount: 120, windowMinutes: 60 };

const STORE_NAMES = { apple: 'App Store', google: 'Google Play' };

function getVerifier({ purchaseVerifiers }: Dependencies, store: BillingStore): PurchaseVerifier {
  const verifier = purchaseVerifiers[store];
  if (verifier) return verifier;
  const message = `${STORE_NAMES[store]} purchases aren’t set up on this server yet.`;
  throw new ApiError(503, 'store_not_configured', message);
}

function createOwnershipError(ownerId: string | null): ApiError {
  return ownerId === null
    ? new ApiError(
        409,
        'restore_required',
        'Tap Restore to move this subscription to this account.',
      )
    : new ApiError(
        409,
        'purchase_in_use',
        'This subscription belongs to another Evenstep account.',
      );
}

export const billingRoutes: FastifyPluginAsyncZod = async (app) => {
  const { dependencies } = app;

  app.post(
    '/billing/purchases',
    { onRequest: limitByUser(PURCHASE_LIMIT), schema: { body: purchaseRequestSchema } },
    async ({ user, body }) => {
      const purchase = await getVerifier(dependencies, body.store).verifyProof(body.proof);
      if (!isPlanProductId(purchase.period.productId)) throw createInvalidPurchaseError();

      const ownerId = await recordPurchase(dependencies, purchase, user.id);
      if (ownerId !== user.id) throw createOwnershipError(ownerId);
      return getAccount(dependencies, user);
    },
  );

  for (const store of BILLING_STORES) {
    const url = `/billing/notifications/${store}`;
    app.post(url, { config: { isPublic: true } }, async (request, reply) => {
      const purchase = await getVerifier(dependencies, store).verifyNotification({
        body: request.body,
        bearerToken: findBearerToken(request),
      });
      if (purchase && isPlanProductId(purchase.period.productId)) {
        await recordPurchase(dependencies, purchase, null);
      }
      return reply.send();
    });
  }
};
