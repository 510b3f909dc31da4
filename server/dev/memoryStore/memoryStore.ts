import type { Store, Transaction } from '../../src/db/Store.ts';
import { createMemoryBillingRecordStore } from './memoryBillingRecordStore.ts';
import { createMemoryCredentialStore } from './memoryCredentialStore.ts';
import { createMemoryProductStore } from './memoryProductStore.ts';
import { createMemoryRateLimitStore } from './memoryRateLimitStore.ts';
import { createMemoryRecordStore } from './memoryRecordStore.ts';
import { createMemoryTables, type UndoLog } from './memoryTables.ts';
import { createMemoryUserStore } from './memoryUserStore.ts';

/** Returns a store that runs one transaction at a time and loses its data at exit. */
export function createMemoryStore(): Store {
  const undoLog: UndoLog = [];
  const tables = createMemoryTables(undoLog);
  const transaction: Transaction = {
    users: createMemoryUserStore(tables),
    credentials: createMemoryCredentialStore(tables),
    rateLimits: createMemoryRateLimitStore(tables),
    records: createMemoryRecordStore(tables),
    billing: createMemoryBillingRecordStore(tables),
    acquireLock: () => Promise.resolve(),
  };
  let lastTransaction = Promise.resolve();

  const runTransaction: Store['runTransaction'] = async (callback) => {
    const previousTransaction = lastTransaction;
    const { promise, resolve } = Promise.withResolvers<undefined>();
    lastTransaction = promise;
    await previousTransaction;
    try {
      return await callback(transaction);
    } catch (error) {
      for (const undo of undoLog.toReversed()) undo();
      throw error;
    } finally {
      undoLog.length = 0;
      resolve(undefined);
    }
  };

  /** Runs each method of `subStore` in its own transaction, so it reads no uncommitted row. */
  function wrapInTransactions<SubStore extends object>(subStore: SubStore): SubStore {
    const entries = Object.entries(subStore).map(([name, method]) => [
      name,
      (...parameters: unknown[]) => runTransaction(() => method(...parameters)),
    ]);
    return Object.fromEntries(entries);
  }

  return {
    users: wrapInTransactions(transaction.users),
    credentials: wrapInTransactions(transaction.credentials),
    rateLimits: wrapInTransactions(transaction.rateLimits),
    records: wrapInTransactions(transaction.records),
    billing: wrapInTransactions(transaction.billing),
    products: createMemoryProductStore(),
    runTransaction,
    checkConnection: () => Promise.resolve(),
    close: () => Promise.resolve(),
  };
}
