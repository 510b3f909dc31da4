import {
  MAX_PUSH_CHANGE_COUNT,
  syncResponseSchema,
  type RecordChange,
  type SyncResponse,
} from '@evenstep/core';
import type { DataSource } from '../db/query.ts';
import { getRecordKey, listUnsyncedChanges } from '../db/syncState.ts';
import type { Database } from '../services/databaseFiles/DatabaseFiles.ts';
import type { ApiClient } from '../services/network/apiClient.ts';
import { formatErrorMessage } from '../services/network/ApiError.ts';
import { applyPushResults, applySyncResponse } from './applySyncResponse.ts';
import { isRequestRejected } from './retry.ts';
import type { SyncQueue } from './syncQueue.ts';
import { pushNumberSetting, syncCursorSetting } from './syncSettings.ts';

export interface ExchangeContext {
  database: Database;
  api: ApiClient;
  queue: SyncQueue;
  /** Aborted when the session ends; a response that arrives afterwards is discarded. */
  signal: AbortSignal;
  onSourcesChanged: (sources: DataSource[]) => void;
  onPullProgress: (fraction: number) => void;
}

function queueNextBatch({ database, queue }: ExchangeContext): RecordChange[] {
  const changes = listUnsyncedChanges(database)
    .filter(({ isPending }) => isPending)
    .slice(0, MAX_PUSH_CHANGE_COUNT)
    .map(({ change }) => change);
  queue.rebuildEntries(changes.map(getRecordKey));
  return changes;
}

function allocatePushNumber(database: Database): number {
  const pushNumber = pushNumberSetting.loadResult(database) + 1;
  pushNumberSetting.saveValue(database, pushNumber);
  return pushNumber;
}

async function sendBatch(
  { database, api, signal }: ExchangeContext,
  changes: RecordChange[],
): Promise<SyncResponse> {
  const pushNumber = changes.length > 0 ? allocatePushNumber(database) : undefined;
  const body = { cursor: syncCursorSetting.loadResult(database), pushNumber, changes };
  try {
    return await api.sendRequest({
      method: 'POST',
      path: '/sync',
      body,
      responseSchema: syncResponseSchema,
    });
  } catch (error) {
    if (isRequestRejected(error) && !signal.aborted) {
      const rejection = {
        status: 'rejected',
        reason: formatErrorMessage(error),
        field: null,
      } as const;
      database.transaction((transaction) =>
        applyPushResults(
          transaction,
          changes,
          changes.map(() => rejection),
        ),
      );
    }
    throw error;
  }
}

/** Pushes and pulls until nothing is pending and the cursor is at the account's latest version. */
export async function exchangeChanges(context: ExchangeContext): Promise<void> {
  let changes = queueNextBatch(context);
  let hasMorePages = true;

  while (changes.length > 0 || hasMorePages) {
    const response = await sendBatch(context, changes);
    if (context.signal.aborted) return;

    context.onSourcesChanged(applySyncResponse(context.database, changes, response));
    hasMorePages = response.cursor < response.latestVersion;
    context.onPullProgress(hasMorePages ? response.cursor / response.latestVersion : 1);
    changes = queueNextBatch(context);
  }
}
