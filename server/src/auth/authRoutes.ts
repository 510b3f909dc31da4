import { emailCodeRequestSchema, emailVerifyRequestSchema } from '@evenstep/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { findOrCreateUser } from '../account/findOrCreateUser.ts';
import { enforceRateLimit, limitByIp } from '../rateLimits/rateLimits.ts';
import { getBearerTokenHash, signInUser } from './bearerTokens.ts';
import { consumeSignInCode, sendSignInCode } from './signInCodes.ts';

const CODE_REQUEST_EMAIL_LIMIT = { name: 'code_request_email', maxCount: 5, windowMinutes: 60 };
const CODE_REQUEST_IP_LIMIT = { name: 'code_request_ip', maxCount: 30, windowMinutes: 60 };
const CODE_VERIFY_IP_LIMIT = { name: 'code_verify_ip', maxCount: 60, windowMinutes: 60 };

export const authRoutes: FastifyPluginAsyncZod = async (app) => {
  const { dependencies } = app;

  app.post(
    '/auth/email/request',
    {
      config: { isPublic: true },
      onRequest: limitByIp(CODE_REQUEST_IP_LIMIT),
      schema: { body: emailCodeRequestSchema },
    },
    async ({ body: { email } }, reply) => {
      await enforceRateLimit(dependencies, CODE_REQUEST_EMAIL_LIMIT, email);
      await sendSignInCode(dependencies, email);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/email/verify',
    {
      config: { isPublic: true },
      onRequest: limitByIp(CODE_VERIFY_IP_LIMIT),
      schema: { body: emailVerifyRequestSchema },
    },
    async ({ body: { email, code } }) => {
      await consumeSignInCode(dependencies, email, code);
      return signInUser(dependencies, await findOrCreateUser(dependencies, 'email', email));
    },
  );

  app.post('/auth/sign-out', async (request, reply) => {
    await dependencies.store.credentials.deleteToken(getBearerTokenHash(request));
    return reply.code(204).send();
  });
};
