import fastifyRateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { createRateLimitError } from './rateLimits.ts';

const MAX_REQUESTS_PER_MINUTE = 1200;

/** Limits all requests by IP address. It counts in memory, so a flood costs no database query. */
export async function registerRequestLimit(app: FastifyInstance): Promise<void> {
  await app.register(fastifyRateLimit, {
    // The global mode adds route-level hooks, which would run after authentication.
    global: false,
    max: MAX_REQUESTS_PER_MINUTE * app.dependencies.rateLimitMultiplier,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { ttl }) => createRateLimitError(ttl),
  });
  app.addHook('onRequest', app.rateLimit());
}
