import { UNIQUE_USER_FIELDS, type UserStore } from '../../src/account/UserStore.ts';
import type { MemoryTables } from './memoryTables.ts';

export function createMemoryUserStore(tables: MemoryTables): UserStore {
  const { users } = tables;

  return {
    async insertUser(user) {
      const conflicts = users.filterRows((row) =>
        UNIQUE_USER_FIELDS.some((field) => user[field] !== null && row[field] === user[field]),
      );
      if (conflicts.length === 0) users.saveRow(user.id, user);
      return conflicts.length === 0;
    },

    async findUser(field, value) {
      return users.filterRows((user) => user[field] === value)[0] ?? null;
    },

    async updateUser(userId, update) {
      const user = users.findRow(userId);
      if (user) users.saveRow(userId, { ...user, ...update });
    },

    async incrementVersion(userId, count) {
      const user = users.findRow(userId);
      if (!user) return null;
      const latestVersion = user.latestVersion + count;
      users.saveRow(userId, { ...user, latestVersion });
      return latestVersion;
    },

    async deleteUser(userId) {
      users.deleteRow(userId);
      for (const table of [tables.tokens, tables.changes, tables.periods, tables.credits]) {
        table.deleteRows((row) => row.userId === userId);
      }
    },
  };
}
