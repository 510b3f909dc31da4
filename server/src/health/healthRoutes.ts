import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { ApiError } from '../http/ApiError.ts';

export const healthRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get('/health', { config: { isPublic: true } }, async () => {
    try {
      await app.dependencies.store.checkConnection();
    } catch (cause) {
      throw new ApiError(503, 'database_unavailable', 'The database is unreachable.', { cause });
    }
    return { status: 'ok' };
  });
};
