import type { ChangeResult, RecordChange, SyncResponse } from '@evenstep/core';
import type { DataSource } from '../db/query.ts';
import {
  getRecordKey,
  markEveryRecordPending,
  readSyncStates,
  storeChanges,
  updateSyncState,
  type SyncState,
} from '../db/syncState.ts';
import type { Database } from '../services/databaseFiles/DatabaseFiles.ts';
import { firstPullSetting, syncCursorSetting } from './syncSettings.ts';

/** Records the server's answer to each pushed change, and returns the changes that it stored. */
export function applyPushResults(
  database: Database,
  pushedChanges: RecordChange[],
  results: ChangeResult[],
): RecordChange[] {
  const states = readSyncStates(database, pushedChanges);
  const serverChanges: RecordChange[] = [];

  for (const [index, change] of pushedChanges.entries()) {
    const result = results[index];
    if (!result) throw new Error(`The sync response has no result at index ${index}`);

    // A record that was edited during the request stays pending.
    if (states.get(getRecordKey(change))?.updatedAt !== change.updatedAt) continue;

    if (result.status === 'rejected') {
      updateSyncState(database, change, { isPending: false, rejectionReason: result.reason });
    } else if (result.storedChange) {
      serverChanges.push(result.storedChange);
    } else {
      updateSyncState(database, change, { isPending: false, rejectionReason: null });
    }
  }

  storeChanges(database, serverChanges, { isPending: false });
  return serverChanges;
}

function shouldStorePulledChange(change: RecordChange, localState: SyncState | undefined): boolean {
  if (!localState) return true;
  const hasUnsyncedEdit = localState.isPending || localState.rejectionReason !== null;
  return hasUnsyncedEdit
    ? change.updatedAt >= localState.updatedAt
    : change.updatedAt !== localState.updatedAt;
}

function applyPulledChanges(database: Database, pulledChanges: RecordChange[]): RecordChange[] {
  const states = readSyncStates(database, pulledChanges);
  const newChanges = pulledChanges.filter((change) =>
    shouldStorePulledChange(change, states.get(getRecordKey(change))),
  );
  storeChanges(database, newChanges, { isPending: false });
  return newChanges;
}

/** Commits a response and its cursor in one transaction, and returns the sources that changed. */
export function applySyncResponse(
  database: Database,
  pushedChanges: RecordChange[],
  response: SyncResponse,
): DataSource[] {
  const completesFirstPull =
    response.cursor >= response.latestVersion && !firstPullSetting.loadResult(database);
  // The counter only decreases when the server was restored from a backup, which lacks records.
  const wasServerRestored = response.latestVersion < syncCursorSetting.loadResult(database);

  return database.transaction((transaction) => {
    const storedChanges = [
      ...applyPushResults(transaction, pushedChanges, response.results),
      ...applyPulledChanges(transaction, response.changes),
    ];
    const changedTypes = new Set(storedChanges.map(({ type }) => type));

    if (wasServerRestored) markEveryRecordPending(transaction);
    syncCursorSetting.saveValue(transaction, response.cursor);
    if (!completesFirstPull) return [...changedTypes];

    firstPullSetting.saveValue(transaction, true);
    return [...changedTypes, ...firstPullSetting.sources];
  });
}
