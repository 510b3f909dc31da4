import { aiConsentRequestSchema } from '@evenstep/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { getAccount } from './getAccount.ts';

export const accountRoutes: FastifyPluginAsyncZod = async (app) => {
  const { dependencies } = app;

  app.get('/account', ({ user }) => getAccount(dependencies, user));

  app.put(
    '/account/ai-consent',
    { schema: { body: aiConsentRequestSchema } },
    async ({ user, body: { hasAiConsent } }) => {
      await dependencies.store.users.updateUser(user.id, { hasAiConsent });
      return getAccount(dependencies, { ...user, hasAiConsent });
    },
  );
};
