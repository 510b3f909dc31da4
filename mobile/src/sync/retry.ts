import { ApiError } from '../services/network/ApiError.ts';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

// These statuses are about the session, the push number or the timing, not the pushed records.
const NON_REJECTING_STATUSES = [401, 408, 409, 429];

/** Returns an exponential delay with jitter. `randomFraction` is in the range 0 to 1. */
export function calculateRetryDelayMs(attemptCount: number, randomFraction: number): number {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
  return (maxDelayMs * (1 + randomFraction)) / 2;
}

/** Returns true for a response that the same request would receive again. */
export function isRequestRejected(error: unknown): boolean {
  if (!(error instanceof ApiError) || error.status === null) return false;
  return (
    error.status >= 400 && error.status < 500 && !NON_REJECTING_STATUSES.includes(error.status)
  );
}
