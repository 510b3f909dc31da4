import {
  formatRecordKey,
  type RecordKey,
  type RecordStore,
} from '../../src/records/RecordStore.ts';
import type { MemoryTables } from './memoryTables.ts';

function formatRowKey(userId: string, key: RecordKey): string {
  return `${userId}/${formatRecordKey(key)}`;
}

export function createMemoryRecordStore({ users, changes }: MemoryTables): RecordStore {
  return {
    async findChanges(userId, keys) {
      const rowKeys = new Set(keys.map((key) => formatRowKey(userId, key)));
      return [...rowKeys].flatMap((rowKey) => changes.findRow(rowKey)?.change ?? []);
    },

    async saveChanges(userId, versionedChanges) {
      for (const { change, version } of versionedChanges) {
        changes.saveRow(formatRowKey(userId, change), { userId, change, version });
      }
    },

    async readPage(userId, afterVersion, throughVersion) {
      const user = users.findRow(userId);
      if (!user) return null;
      const rows = changes
        .filterRows((row) => row.userId === userId)
        .filter(({ version }) => version > afterVersion && version <= throughVersion)
        .sort((first, second) => first.version - second.version);
      return { changes: rows.map(({ change }) => change), latestVersion: user.latestVersion };
    },
  };
}
