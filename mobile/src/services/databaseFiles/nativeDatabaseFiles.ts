import { drizzle } from 'drizzle-orm/expo-sqlite';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { DRIZZLE_OPTIONS, type DatabaseFiles } from './DatabaseFiles.ts';

function getFileName(accountId: string): string {
  return `account-${accountId}.db`;
}

export function createNativeDatabaseFiles(): DatabaseFiles {
  const connections = new Map<string, SQLiteDatabase>();
  return {
    async openDatabase(accountId) {
      const connection =
        connections.get(accountId) ?? (await openDatabaseAsync(getFileName(accountId)));
      connections.set(accountId, connection);
      return drizzle(connection, DRIZZLE_OPTIONS);
    },
    async deleteDatabase(accountId) {
      await connections.get(accountId)?.closeAsync();
      connections.delete(accountId);
      await deleteDatabaseAsync(getFileName(accountId));
    },
  };
}
