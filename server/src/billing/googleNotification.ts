import { jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { createInvalidNotificationError, type StoreNotification } from './PurchaseVerifier.ts';

/** Describes the OIDC token that Pub/Sub sends with each push request. */
export interface PushAuthentication {
  keySet: JWTVerifyGetKey;
  audience: string;
  serviceAccountEmail: string;
}

const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

const pushBodySchema = z.object({ message: z.object({ data: z.string() }) });
const purchaseEventSchema = z.object({ purchaseToken: z.string() }).optional();
const developerNotificationSchema = z.object({
  subscriptionNotification: purchaseEventSchema,
  voidedPurchaseNotification: purchaseEventSchema,
});

/** Authenticates a Pub/Sub push and returns its purchase token, or null if it has none. */
export async function verifyGoogleNotification(
  { body, bearerToken }: StoreNotification,
  { keySet, audience, serviceAccountEmail }: PushAuthentication,
  now: Date,
): Promise<string | null> {
  try {
    const { payload } = await jwtVerify(bearerToken ?? '', keySet, {
      algorithms: ['RS256'],
      issuer: GOOGLE_ISSUERS,
      audience,
      currentDate: now,
    });
    z.object({ email: z.literal(serviceAccountEmail), email_verified: z.literal(true) }).parse(
      payload,
    );

    const json = Buffer.from(pushBodySchema.parse(body).message.data, 'base64').toString();
    const notification = developerNotificationSchema.parse(JSON.parse(json));
    const event = notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
    return event?.purchaseToken ?? null;
  } catch (cause) {
    throw createInvalidNotificationError(cause);
  }
}
