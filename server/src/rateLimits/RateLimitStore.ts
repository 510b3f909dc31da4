import type { Instant } from '@evenstep/core';
import type { rateLimitTable } from './rateLimitTable.ts';

export type RateLimitCounter = typeof rateLimitTable.$inferSelect;

export interface RateLimitStore {
  /**
   * Atomically increments a counter and returns it. A counter that is missing, or expired at
   * `now`, restarts at 1 with the given `expiresAt`.
   */
  incrementCounter(
    counter: Omit<RateLimitCounter, 'count'>,
    now: Instant,
  ): Promise<RateLimitCounter>;
  deleteSubjectCounters(subjectHash: string): Promise<void>;
  deleteExpiredCounters(now: Instant): Promise<void>;
}
