import { getDeviceDate, toSaveWrite, type RecordType } from '@evenstep/core';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../services/ServicesContext.ts';
import type { SyncStatus } from '../../sync/syncEngine.ts';
import { useSaveSetting, useSession, useWriteRecords } from '../session/index.ts';
import { celebrationQueueSetting, findMilestonesToCelebrate } from './milestoneQueries.ts';

/** Until a pull ends, its next page can hold a milestone that another phone has shown. */
function isSyncSettled({ isSyncing, pullProgress, errorMessage }: SyncStatus): boolean {
  const hasFailedBeforeFirstPage = pullProgress === 0 && errorMessage !== null;
  return !isSyncing && (pullProgress === 1 || hasFailedBeforeFirstPage);
}

/** Awards and queues milestones whenever a sync attempt ends. Every write starts such an attempt. */
export function useMilestoneAwards(): void {
  const { database, syncEngine, sourceVersions } = useSession();
  const { getNow } = useServices();
  const writeRecords = useWriteRecords();
  const saveQueue = useSaveSetting(celebrationQueueSetting);

  const awardMilestones = useEffectEvent((shouldCheckType: (type: RecordType) => boolean) => {
    const milestones = findMilestonesToCelebrate(
      database,
      getDeviceDate(getNow()),
      shouldCheckType,
    );
    const writes = milestones.map((fields) =>
      toSaveWrite('milestone', { id: fields.kind, ...fields }),
    );
    if (writes.length === 0 || !writeRecords(writes)) return;
    saveQueue([
      ...celebrationQueueSetting.loadResult(database),
      ...milestones.map(({ kind }) => kind),
    ]);
  });

  useEffect(() => {
    let checkedVersions: Partial<Record<RecordType, number>> | null = null;

    function handleSyncStatus(status: SyncStatus): void {
      if (!isSyncSettled(status)) return;

      if (status.errorMessage !== null) {
        // Offline, only this phone's own edits count: the author of a pulled record awards for it.
        awardMilestones((type) =>
          status.unsyncedChanges.some(({ change }) => change.type === type),
        );
        return;
      }
      const versions = sourceVersions.getState();
      awardMilestones((type) => !checkedVersions || checkedVersions[type] !== versions[type]);
      checkedVersions = versions;
    }

    const { statusStore } = syncEngine;
    handleSyncStatus(statusStore.getState());
    return statusStore.subscribe(handleSyncStatus);
  }, [syncEngine, sourceVersions]);
}
