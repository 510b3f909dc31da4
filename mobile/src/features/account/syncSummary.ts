import { formatCount } from '@evenstep/core';
import type { UnsyncedChange } from '../../db/syncState.ts';
import type { SyncStatus } from '../../sync/syncEngine.ts';

export function listRejectedChanges({ unsyncedChanges }: SyncStatus): UnsyncedChange[] {
  return unsyncedChanges.filter(({ rejectionReason }) => rejectionReason !== null);
}

export function formatSyncSummary(status: SyncStatus): string {
  const rejectedCount = listRejectedChanges(status).length;
  const unsyncedCount = status.unsyncedChanges.length;
  if (rejectedCount > 0) return `${formatCount(rejectedCount, 'record')} couldn’t sync`;
  if (status.isSyncing) return 'Syncing…';
  if (unsyncedCount > 0) return `${formatCount(unsyncedCount, 'change')} waiting to sync`;
  return status.errorMessage ? 'Can’t sync right now' : 'Up to date';
}
