import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import { createFileSchema, parseVariableGroup, type Environment } from '../config.ts';
import { APPLE_ISSUER, createAppleIdClient, type AppleIdClient } from './appleIdClient.ts';

const configSchema = z.object({
  APPLE_SIGN_IN_BUNDLE_ID: z.string(),
  APPLE_SIGN_IN_TEAM_ID: z.string(),
  APPLE_SIGN_IN_KEY_ID: z.string(),
  APPLE_SIGN_IN_KEY_FILE: createFileSchema((bytes) => createPrivateKey(bytes)),
});

export function configureAppleIdClient(
  environment: Environment,
  getNow: () => Date,
): AppleIdClient | null {
  const config = parseVariableGroup(configSchema, environment);
  if (!config) return null;
  return createAppleIdClient({
    baseUrl: APPLE_ISSUER,
    bundleId: config.APPLE_SIGN_IN_BUNDLE_ID,
    teamId: config.APPLE_SIGN_IN_TEAM_ID,
    keyId: config.APPLE_SIGN_IN_KEY_ID,
    privateKey: config.APPLE_SIGN_IN_KEY_FILE,
    getNow,
  });
}
