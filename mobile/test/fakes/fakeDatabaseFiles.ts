import { createTestDatabase } from '../database.ts';

export function createFakeDatabaseFiles() {
  const databases = new Map<string, Awaited<ReturnType<typeof createTestDatabase>>>();
  return {
    databases,
    async openDatabase(accountId: string) {
      const database = databases.get(accountId) ?? (await createTestDatabase());
      databases.set(accountId, database);
      return database;
    },
    async deleteDatabase(accountId: string) {
      databases.get(accountId)?.$client.close();
      databases.delete(accountId);
    },
  };
}
