import { aiConsentRequestSchema } from '@evenstep/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { deleteAccount } from './deleteAccount.ts';
import { getAccount } from './getAccount.ts';

export const accountRoutes: FastifyPluginAsyncZod = async (app) => {
  const { dependencies } = app;

  app.get('/account', ({ user }) => getAccount(dependencies, user));

  app.delete('/account', async ({ user, log }, reply) => {
    await deleteAccount(dependencies, user, log);
    return reply.code(204).send();
  });

  app.put(
    '/account/ai-consent',
    { schema: { body: aiConsentRequestSchema } },
    async ({ user, body: { hasAiConsent } }) => {
      await dependencies.store.users.updateUser(user.id, { hasAiConsent });
      return getAccount(dependencies, { ...user, hasAiConsent });
    },
  );
};
