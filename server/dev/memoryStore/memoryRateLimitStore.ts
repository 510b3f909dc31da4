import type { RateLimitStore } from '../../src/rateLimits/RateLimitStore.ts';
import type { MemoryTables } from './memoryTables.ts';

export function createMemoryRateLimitStore({ counters }: MemoryTables): RateLimitStore {
  return {
    async incrementCounter(counter, now) {
      const key = `${counter.subjectHash}/${counter.name}`;
      const stored = counters.findRow(key);
      const current = stored && stored.expiresAt > now ? stored : { ...counter, count: 0 };
      return counters.saveRow(key, { ...current, count: current.count + 1 });
    },

    async deleteSubjectCounters(subjectHash) {
      counters.deleteRows((counter) => counter.subjectHash === subjectHash);
    },

    async deleteExpiredCounters(now) {
      counters.deleteRows(({ expiresAt }) => expiresAt <= now);
    },
  };
}
