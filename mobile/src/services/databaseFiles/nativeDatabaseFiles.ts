import { drizzle } from 'drizzle-orm/expo-sqlite';
import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';
import { DRIZZLE_OPTIONS, type DatabaseFiles } from './DatabaseFiles.ts';

function getFileName(accountId: string): string {
  return `account-${accountId}.db`;
}

/**
 * Drizzle calls only `prepareSync` and never finalizes a statement, and expo-sqlite retains each
 * one until the connection closes. One statement for each SQL text bounds that memory.
 */
function createCachingClient(connection: SQLiteDatabase): SQLiteDatabase {
  const statements = new Map<string, SQLiteStatement>();
  return {
    prepareSync(source) {
      const statement = statements.get(source) ?? connection.prepareSync(source);
      statements.set(source, statement);
      return statement;
    },
  } as SQLiteDatabase;
}

export function createNativeDatabaseFiles(): DatabaseFiles {
  const connections = new Map<string, SQLiteDatabase>();
  return {
    async openDatabase(accountId) {
      const connection =
        connections.get(accountId) ?? (await openDatabaseAsync(getFileName(accountId)));
      connections.set(accountId, connection);
      return drizzle(createCachingClient(connection), DRIZZLE_OPTIONS);
    },
    async deleteDatabase(accountId) {
      await connections.get(accountId)?.closeAsync();
      connections.delete(accountId);
      await deleteDatabaseAsync(getFileName(accountId));
    },
  };
}
