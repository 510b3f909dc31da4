import type { RecordType } from '@evenstep/core';
import type { SyncStatus } from '../../sync/syncEngine.ts';
import type { AccountSession } from '../session/accountSession.ts';
import { MILESTONE_RECORD_TYPES } from './milestoneQueries.ts';

/** Until a pull ends, its next page can hold a milestone that another phone has shown. */
function isSyncSettled({ isSyncing, pullProgress, errorMessage }: SyncStatus): boolean {
  const hasFailedBeforeFirstPage = pullProgress === 0 && errorMessage !== null;
  return !isSyncing && (pullProgress === 1 || hasFailedBeforeFirstPage);
}

/**
 * Calls `onCheck` after each sync attempt, for the record types that this phone has edited. A
 * pulled record is left to its author, whose award follows in a separate push. Returns the function
 * that unsubscribes.
 */
export function subscribeToAwardChecks(
  { syncEngine, sourceVersions }: AccountSession,
  onCheck: (shouldCheckType: (type: RecordType) => boolean) => void,
): () => void {
  const launchVersions = sourceVersions.getState();
  const editedTypes = new Set<RecordType>();
  let hasSynced = false;

  function hasChangedSinceLaunch(type: RecordType): boolean {
    return sourceVersions.getState()[type] !== launchVersions[type];
  }

  function handleSyncStatus(status: SyncStatus): void {
    for (const { change } of status.unsyncedChanges) editedTypes.add(change.type);
    if (!isSyncSettled(status)) return;

    // A full check finds what was earned without an edit here: in onboarding, or by a new week.
    const isFirstSuccess = !hasSynced && status.errorMessage === null;
    const isFullCheck = isFirstSuccess && !MILESTONE_RECORD_TYPES.some(hasChangedSinceLaunch);
    hasSynced ||= isFirstSuccess;
    onCheck((type) => isFullCheck || editedTypes.has(type));
    editedTypes.clear();
  }

  handleSyncStatus(syncEngine.statusStore.getState());
  return syncEngine.statusStore.subscribe(handleSyncStatus);
}
