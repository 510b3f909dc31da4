import type { Account } from '@evenstep/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DataSource } from '../../db/query.ts';
import { defineSetting } from '../../db/settings.ts';
import type { Credentials } from '../../services/credentialStore/CredentialStore.ts';
import type { Database } from '../../services/databaseFiles/DatabaseFiles.ts';
import { createApiClient, type ApiClient } from '../../services/network/apiClient.ts';
import type { Services } from '../../services/Services.ts';
import { createSyncEngine, type SyncEngine } from '../../sync/syncEngine.ts';
import { createSyncQueue } from '../../sync/syncQueue.ts';

/** The last `Account` that the server sent. Sign-in writes it before a session starts. */
export const accountSetting = defineSetting<Account | null>('account', null);

/** The resources of one sign-in. */
export interface AccountSession {
  accountId: string;
  database: Database;
  api: ApiClient;
  syncEngine: SyncEngine;
  /** A counter for each source, incremented when the source changes. */
  sourceVersions: StoreApi<Partial<Record<DataSource, number>>>;
  /** Aborted by `closeSession`. */
  signal: AbortSignal;
  notifySourcesChanged(sources: readonly DataSource[]): void;
  closeSession(): void;
}

interface SessionOptions {
  services: Services;
  credentials: Credentials;
  database: Database;
  onUnauthorized: () => void;
}

export function createAccountSession({
  services,
  credentials: { accountId, token },
  database,
  onUnauthorized,
}: SessionOptions): AccountSession {
  const { recordError } = services.crashReporter;
  const abortController = new AbortController();
  const { signal } = abortController;
  const api = createApiClient(services.network.httpClient, { token, onUnauthorized });
  const sourceVersions: AccountSession['sourceVersions'] = createStore(() => ({}));

  function notifySourcesChanged(sources: readonly DataSource[]): void {
    sourceVersions.setState((versions) =>
      Object.fromEntries(sources.map((source) => [source, (versions[source] ?? 0) + 1])),
    );
  }

  const syncEngine = createSyncEngine({
    database,
    api,
    signal,
    queue: createSyncQueue(services.keyValueStore, accountId, recordError),
    onSourcesChanged: notifySourcesChanged,
    getNow: services.getNow,
    recordError,
  });
  return {
    accountId,
    database,
    api,
    syncEngine,
    sourceVersions,
    signal,
    notifySourcesChanged,
    closeSession: () => abortController.abort(),
  };
}
