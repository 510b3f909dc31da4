import type { KeyValueStore } from '../services/keyValueStore/KeyValueStore.ts';

/** Failed attempts, by record key. */
type AttemptCounts = Record<string, number>;

/**
 * The record keys of the next push, each with its attempt count, so that backoff continues after a
 * restart. The pending flags in SQLite decide what is pushed: losing this entry loses no record.
 */
export interface SyncQueue {
  loadEntries(): Promise<void>;
  /** Replaces the entries. A key that was already queued keeps its attempt count. */
  rebuildEntries(recordKeys: string[]): void;
  /** Increments every entry, and returns the highest attempt count or 0 for an empty queue. */
  recordFailure(): number;
}

export function getQueueStorageKey(accountId: string): string {
  return `syncQueue/${accountId}`;
}

export function createSyncQueue(
  keyValueStore: KeyValueStore,
  accountId: string,
  recordError: (error: unknown) => void,
): SyncQueue {
  const storageKey = getQueueStorageKey(accountId);
  let attemptCounts: AttemptCounts = {};

  function saveEntries(entries: [string, number][]): void {
    if (entries.length === 0 && Object.keys(attemptCounts).length === 0) return;
    attemptCounts = Object.fromEntries(entries);
    keyValueStore.setItem(storageKey, JSON.stringify(attemptCounts)).catch(recordError);
  }

  return {
    async loadEntries() {
      try {
        attemptCounts = JSON.parse(
          (await keyValueStore.getItem(storageKey)) ?? '{}',
        ) as AttemptCounts;
      } catch (error) {
        recordError(error);
      }
    },
    rebuildEntries(recordKeys) {
      saveEntries(recordKeys.map((key) => [key, attemptCounts[key] ?? 0]));
    },
    recordFailure() {
      saveEntries(Object.entries(attemptCounts).map(([key, count]) => [key, count + 1]));
      return Math.max(0, ...Object.values(attemptCounts));
    },
  };
}
