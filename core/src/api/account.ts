import { z } from 'zod';

export const entitlementSchema = z.object({
  pro: z.boolean(),
  /** Null, like `expiresAt`, for an account that never had Pro. */
  source: z.enum(['trial', 'subscription', 'referral']).nullable(),
  expiresAt: z.iso.datetime().nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** The server-owned part of an account: the response of `GET /account`. */
export const accountSchema = z.object({
  id: z.uuid(),
  /** Null when Sign in with Apple supplied no verified address. */
  email: z.string().nullable(),
  createdAt: z.iso.datetime(),
  referralCode: z.string(),
  hasRedeemedReferral: z.boolean(),
  /** The random id that ties a store purchase to this account. */
  billingId: z.uuid(),
  hasAiConsent: z.boolean(),
  entitlement: entitlementSchema,
});
export type Account = z.infer<typeof accountSchema>;

/** Checks `expiresAt` too, because a cached entitlement can expire while the phone is offline. */
export function isProActive({ pro, expiresAt }: Entitlement, now: Date): boolean {
  return pro && expiresAt !== null && Date.parse(expiresAt) > now.getTime();
}
