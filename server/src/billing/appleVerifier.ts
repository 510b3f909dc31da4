import {
  Environment,
  OfferDiscountType,
  SignedDataVerifier,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { MS_PER_DAY, TRIAL_DAYS, type Instant } from '@evenstep/core';
import { decodeJwt } from 'jose';
import { z } from 'zod';
import {
  createInvalidNotificationError,
  createInvalidPurchaseError,
  type PurchaseVerifier,
  type VerifiedPurchase,
} from './PurchaseVerifier.ts';

interface AppleVerifierOptions {
  /** Apple Root CA - G3, as DER or PEM. */
  rootCertificate: Buffer;
  bundleId: string;
  appAppleId: number;
}

const notificationBodySchema = z.object({ signedPayload: z.string() });

// The library declares every field optional.
const subscriptionFieldsSchema = z.object({
  originalTransactionId: z.string(),
  transactionId: z.string(),
  productId: z.string(),
  purchaseDate: z.number(),
  expiresDate: z.number(),
  signedDate: z.number(),
});

function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

function toPurchase(transaction: JWSTransactionDecodedPayload, graceEndMs = 0): VerifiedPurchase {
  const fields = subscriptionFieldsSchema.parse(transaction);
  const isTrial = transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL;
  const isSandbox = transaction.environment === Environment.SANDBOX;
  // The App Store offers 14 days but not 15. A sandbox trial lasts minutes and is left as it is.
  const trialEndMs = isTrial && !isSandbox ? fields.purchaseDate + TRIAL_DAYS * MS_PER_DAY : 0;

  return {
    billingId: transaction.appAccountToken,
    period: {
      billingStore: 'apple',
      purchaseId: fields.originalTransactionId,
      periodId: fields.transactionId,
      productId: fields.productId,
      isTrial,
      isSandbox,
      startsAt: toInstant(fields.purchaseDate),
      expiresAt: toInstant(Math.max(fields.expiresDate, trialEndMs, graceEndMs)),
      revokedAt: transaction.revocationDate ? toInstant(transaction.revocationDate) : null,
      reportedAt: toInstant(fields.signedDate),
    },
  };
}

/** Verifies offline: certificates are checked at `signedDate`, with no OCSP request. */
export function createAppleVerifier(options: AppleVerifierOptions): PurchaseVerifier {
  // App Review buys in the sandbox. No other value may pass: the library skips the signature check
  // for the Xcode and LocalTesting environments.
  function createVerifier(claimedEnvironment: unknown): SignedDataVerifier {
    const { rootCertificate, bundleId, appAppleId } = options;
    const isSandbox = claimedEnvironment === Environment.SANDBOX;
    const environment = isSandbox ? Environment.SANDBOX : Environment.PRODUCTION;
    return new SignedDataVerifier([rootCertificate], false, environment, bundleId, appAppleId);
  }

  async function verifySignedPayload(signedPayload: string): Promise<VerifiedPurchase | null> {
    const claims = decodeJwt<{ data?: { environment?: string } }>(signedPayload);
    const verifier = createVerifier(claims.data?.environment);
    const { data } = await verifier.verifyAndDecodeNotification(signedPayload);
    if (!data?.signedTransactionInfo) return null;

    const transaction = await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo);
    const renewal = data.signedRenewalInfo
      ? await verifier.verifyAndDecodeRenewalInfo(data.signedRenewalInfo)
      : null;
    return toPurchase(transaction, renewal?.gracePeriodExpiresDate);
  }

  return {
    async verifyProof(proof) {
      try {
        const verifier = createVerifier(decodeJwt(proof).environment);
        return toPurchase(await verifier.verifyAndDecodeTransaction(proof));
      } catch (cause) {
        throw createInvalidPurchaseError(cause);
      }
    },

    async verifyNotification({ body }) {
      try {
        return await verifySignedPayload(notificationBodySchema.parse(body).signedPayload);
      } catch (cause) {
        throw createInvalidNotificationError(cause);
      }
    },
  };
}
