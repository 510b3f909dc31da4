import { MS_PER_MINUTE, type Instant } from '@evenstep/core';
import { defineSetting } from '../../db/settings.ts';
import type { AccountSession } from './accountSession.ts';

const MAX_DELETION_DURATION_MS = MS_PER_MINUTE;

/**
 * When this phone sent `DELETE /account`. The response can be lost or late, so while this is set a
 * 401 erases the local data instead of keeping it.
 */
export const deletionRequestSetting = defineSetting<Instant | null>('deletionRequestedAt', null);

/** Clears the setting when a later sync proves that the account still exists. */
export function watchDeletionRequest({ database, syncEngine, signal }: AccountSession): void {
  syncEngine.statusStore.subscribe(({ lastSyncedAt }, previousStatus) => {
    if (signal.aborted || !lastSyncedAt || lastSyncedAt === previousStatus.lastSyncedAt) return;
    const requestedAt = deletionRequestSetting.loadResult(database);
    if (
      requestedAt &&
      Date.parse(lastSyncedAt) - Date.parse(requestedAt) > MAX_DELETION_DURATION_MS
    )
      deletionRequestSetting.saveValue(database, null);
  });
}
