import { X509Certificate } from 'node:crypto';
import { auth } from '@googleapis/androidpublisher';
import { createRemoteJWKSet } from 'jose';
import { z } from 'zod';
import { createFileSchema, parseVariableGroup, type Environment } from '../config.ts';
import type { Dependencies } from '../Dependencies.ts';
import { createAppleVerifier } from './appleVerifier.ts';
import { createGoogleVerifier } from './googleVerifier.ts';
import type { PurchaseVerifier } from './PurchaseVerifier.ts';

const GOOGLE_KEY_SET_URL = new URL('https://www.googleapis.com/oauth2/v3/certs');
const PLAY_API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const appleConfigSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ROOT_CERTIFICATE_FILE: createFileSchema((bytes) => new X509Certificate(bytes).raw),
});

const serviceAccountKeySchema = z.object({ client_email: z.string(), private_key: z.string() });

const googleConfigSchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: z.string(),
  GOOGLE_PLAY_KEY_FILE: createFileSchema((bytes) =>
    serviceAccountKeySchema.parse(JSON.parse(bytes.toString())),
  ),
  GOOGLE_PLAY_PUSH_AUDIENCE: z.string(),
  GOOGLE_PLAY_PUSH_EMAIL: z.email(),
});

function configureAppleVerifier(environment: Environment): PurchaseVerifier | null {
  const config = parseVariableGroup(appleConfigSchema, environment);
  if (!config) return null;
  return createAppleVerifier({
    rootCertificate: config.APP_STORE_ROOT_CERTIFICATE_FILE,
    bundleId: config.APP_STORE_BUNDLE_ID,
    appAppleId: config.APP_STORE_APP_ID,
  });
}

function configureGoogleVerifier(
  environment: Environment,
  getNow: () => Date,
): PurchaseVerifier | null {
  const config = parseVariableGroup(googleConfigSchema, environment);
  if (!config) return null;
  const { client_email: email, private_key: key } = config.GOOGLE_PLAY_KEY_FILE;
  return createGoogleVerifier({
    packageName: config.GOOGLE_PLAY_PACKAGE_NAME,
    clientOptions: { auth: new auth.JWT({ email, key, scopes: PLAY_API_SCOPE }) },
    pushAuthentication: {
      keySet: createRemoteJWKSet(GOOGLE_KEY_SET_URL),
      audience: config.GOOGLE_PLAY_PUSH_AUDIENCE,
      serviceAccountEmail: config.GOOGLE_PLAY_PUSH_EMAIL,
    },
    getNow,
  });
}

export function createPurchaseVerifiers(
  environment: Environment,
  getNow: () => Date,
): Dependencies['purchaseVerifiers'] {
  return {
    apple: configureAppleVerifier(environment),
    google: configureGoogleVerifier(environment, getNow),
  };
}
