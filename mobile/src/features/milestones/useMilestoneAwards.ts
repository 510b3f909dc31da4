import { getDeviceDate, toSaveWrite, type RecordType } from '@evenstep/core';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../services/ServicesContext.ts';
import { useSaveSetting, useSession, useWriteRecords } from '../session/index.ts';
import { subscribeToAwardChecks } from './awardChecks.ts';
import { celebrationQueueSetting, findMilestonesToCelebrate } from './milestoneQueries.ts';

/** Awards and queues milestones whenever a sync attempt ends. Every write starts such an attempt. */
export function useMilestoneAwards(): void {
  const session = useSession();
  const { database } = session;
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

  useEffect(
    () => subscribeToAwardChecks(session, (shouldCheckType) => awardMilestones(shouldCheckType)),
    [session],
  );
}
