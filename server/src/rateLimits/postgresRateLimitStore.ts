import { eq, lte, sql } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import type { RateLimitStore } from './RateLimitStore.ts';
import { rateLimitTable as counters } from './rateLimitTable.ts';

export function createPostgresRateLimitStore(database: Database): RateLimitStore {
  return {
    async incrementCounter(counter, now) {
      const isExpired = lte(counters.expiresAt, now);
      const [storedCounter] = await database
        .insert(counters)
        .values({ ...counter, count: 1 })
        .onConflictDoUpdate({
          target: [counters.subjectHash, counters.name],
          set: {
            count: sql`case when ${isExpired} then 1 else ${counters.count} + 1 end`,
            expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${counters.expiresAt} end`,
          },
        })
        .returning();
      if (!storedCounter) throw new Error('The rate_limits upsert returned no row');
      return storedCounter;
    },

    async deleteSubjectCounters(subjectHash) {
      await database.delete(counters).where(eq(counters.subjectHash, subjectHash));
    },

    async deleteExpiredCounters(now) {
      await database.delete(counters).where(lte(counters.expiresAt, now));
    },
  };
}
