import type { FastifyInstance } from 'fastify';

const CLEANUP_INTERVAL_MS = 10 * 60_000;

async function deleteExpiredRows({ dependencies, log }: FastifyInstance): Promise<void> {
  const now = dependencies.getNow().toISOString();
  try {
    await dependencies.store.credentials.deleteExpiredCredentials(now);
    await dependencies.store.rateLimits.deleteExpiredCounters(now);
  } catch (error) {
    log.error({ err: error }, 'Deleting expired rows failed');
  }
}

/** Deletes expired sign-in codes, nonces and rate limit counters until `app` closes. */
export function scheduleCleanup(app: FastifyInstance): void {
  const timer = setInterval(() => deleteExpiredRows(app), CLEANUP_INTERVAL_MS).unref();
  app.addHook('onClose', async () => clearInterval(timer));
}
