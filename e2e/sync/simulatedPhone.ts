import type { RecordWrite } from '@evenstep/core';
import type { AxiosInstance } from 'axios';
import { writeRecords } from '../../mobile/src/db/writeRecords.ts';
import type { Database } from '../../mobile/src/services/databaseFiles/DatabaseFiles.ts';
import { createApiClient } from '../../mobile/src/services/network/apiClient.ts';
import {
  createSyncEngine,
  type SyncEngine,
  type SyncStatus,
} from '../../mobile/src/sync/syncEngine.ts';
import { createSyncQueue } from '../../mobile/src/sync/syncQueue.ts';
import { createFakeKeyValueStore } from '../../mobile/test/fakes/fakeStorage.ts';
import { openPhoneDatabase } from '../support/phoneDatabase.ts';

export interface SimulatedPhone {
  database: Database;
  recordedErrors: unknown[];
  getStatus(): SyncStatus;
  requestSync(): Promise<void>;
  /** Stores the write, and resolves when the sync that follows it ends. */
  writeRecord(write: RecordWrite): Promise<void>;
  restartApp(): void;
  closeApp(): void;
  clearAsyncStorage(): void;
}

interface PhoneOptions {
  httpClient: AxiosInstance;
  token: string;
  getNow: () => Date;
  database?: Database;
}

/** The app's own database and sync engine, without its screens. */
export function createSimulatedPhone({
  httpClient,
  token,
  getNow,
  database = openPhoneDatabase(),
}: PhoneOptions): SimulatedPhone {
  const keyValueStore = createFakeKeyValueStore();
  const recordedErrors: unknown[] = [];
  const recordError = (error: unknown): void => void recordedErrors.push(error);
  let abortController = new AbortController();
  let engine: SyncEngine;

  // After a 401, the app ends the session, and the next sign-in starts one on the same database.
  function restartApp(): void {
    abortController.abort();
    abortController = new AbortController();
    engine = createSyncEngine({
      database,
      api: createApiClient(httpClient, { token, onUnauthorized: restartApp }),
      queue: createSyncQueue(keyValueStore, 'account', recordError),
      signal: abortController.signal,
      onSourcesChanged: () => undefined,
      getNow,
      recordError,
    });
  }

  restartApp();
  return {
    database,
    recordedErrors,
    restartApp,
    getStatus: () => engine.statusStore.getState(),
    requestSync: () => engine.requestSync(),
    writeRecord(write) {
      writeRecords(database, [write], getNow());
      return engine.requestSync();
    },
    closeApp: () => abortController.abort(),
    clearAsyncStorage: () => keyValueStore.entries.clear(),
  };
}
