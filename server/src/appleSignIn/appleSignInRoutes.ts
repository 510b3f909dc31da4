import { appleSignInRequestSchema } from '@evenstep/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { signInUser } from '../auth/bearerTokens.ts';
import { limitByIp } from '../rateLimits/rateLimits.ts';
import { authenticateAppleUser, issueNonce } from './appleAccounts.ts';

const APPLE_SIGN_IN_IP_LIMIT = { name: 'apple_sign_in_ip', maxCount: 120, windowMinutes: 60 };

export const appleSignInRoutes: FastifyPluginAsyncZod = async (app) => {
  const { dependencies } = app;

  app.addHook('onRequest', limitByIp(APPLE_SIGN_IN_IP_LIMIT));

  app.post('/auth/apple/nonce', { config: { isPublic: true } }, async () => ({
    nonce: await issueNonce(dependencies),
  }));

  app.post(
    '/auth/apple',
    { config: { isPublic: true }, schema: { body: appleSignInRequestSchema } },
    async ({ body }) => signInUser(dependencies, await authenticateAppleUser(dependencies, body)),
  );
};
