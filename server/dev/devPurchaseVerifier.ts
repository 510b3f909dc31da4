import { instantSchema, type BillingStore } from '@evenstep/core';
import { z } from 'zod';
import {
  createInvalidNotificationError,
  createInvalidPurchaseError,
  type PurchaseVerifier,
} from '../src/billing/PurchaseVerifier.ts';

const proofSchema = z.object({
  purchaseId: z.string().min(1).max(200),
  productId: z.string(),
  billingId: z.uuid(),
  isTrial: z.boolean(),
  expiresAt: instantSchema,
});

function parseProof(proof: string): z.output<typeof proofSchema> {
  try {
    return proofSchema.parse(JSON.parse(proof));
  } catch (cause) {
    throw createInvalidPurchaseError(cause);
  }
}

/** Accepts the unsigned JSON proofs of the phone's billing stand-in. */
export function createDevPurchaseVerifier(
  billingStore: BillingStore,
  getNow: () => Date,
): PurchaseVerifier {
  return {
    async verifyProof(proof) {
      const { billingId, ...fields } = parseProof(proof);
      const now = getNow().toISOString();
      return {
        billingId,
        period: {
          ...fields,
          billingStore,
          periodId: fields.purchaseId,
          isSandbox: true,
          startsAt: now,
          revokedAt: null,
          reportedAt: now,
        },
      };
    },

    verifyNotification: () => Promise.reject(createInvalidNotificationError()),
  };
}
