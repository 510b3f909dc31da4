import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { requireAiConsent, requirePro } from '../account/guards.ts';

/** `app.dependencies` holds `aiClient`, `store` and `getNow`. */
export const aiRoutes: FastifyPluginAsyncZod = async (app) => {
  app.addHook('onRequest', requirePro);
  app.addHook('onRequest', requireAiConsent);
};
