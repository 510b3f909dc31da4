import { z } from 'zod';
import { BILLING_STORES } from './plans.ts';
import { referralCodeSchema } from './referral.ts';

const opaqueTokenSchema = z.string().min(1).max(20_000);

/** `proof` is a signed App Store transaction or a Google Play purchase token. */
export const purchaseRequestSchema = z.object({
  store: z.enum(BILLING_STORES),
  proof: opaqueTokenSchema,
});

export const referralRedeemRequestSchema = z.object({ code: referralCodeSchema });

export const aiConsentRequestSchema = z.object({ hasAiConsent: z.boolean() });

export const appleNonceResponseSchema = z.object({ nonce: z.string() });

export const appleSignInRequestSchema = z.object({
  identityToken: opaqueTokenSchema,
  authorizationCode: opaqueTokenSchema,
  nonce: opaqueTokenSchema,
});
export type AppleSignInRequest = z.infer<typeof appleSignInRequestSchema>;
