import {
  getDeviceDate,
  getHealthRange,
  planHealthImport,
  type DailyMetrics,
  type DateRange,
} from '@evenstep/core';
import { listHealthDailiesInRange } from '../../db/healthDailies.ts';
import { listWeightEntriesInRange } from '../../db/weightEntries.ts';
import { hasMetrics } from '../../services/healthStore/healthReading.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { useSaveSetting, useSession, useWriteRecords } from '../session/index.ts';
import {
  healthAccessSetting,
  healthImportSetting,
  listImportedWeightDates,
} from './healthQueries.ts';

/** Returns the function that imports the last 30 days. It does nothing while disconnected. */
export function useHealthImport(): () => Promise<void> {
  const { healthStore, crashReporter, getNow } = useServices();
  const { database, signal, syncEngine } = useSession();
  const writeRecords = useWriteRecords();
  const saveAccess = useSaveSetting(healthAccessSetting);
  const saveImportState = useSaveSetting(healthImportSetting);

  function isImportAllowed(): boolean {
    return !signal.aborted && healthAccessSetting.loadResult(database) !== null;
  }

  function mergeMetrics(dailyMetrics: DailyMetrics, range: DateRange): void {
    const { writes, nextState } = planHealthImport({
      dailyMetrics,
      hrvMethod: healthStore.hrvMethod,
      previousState: healthImportSetting.loadResult(database),
      storedDays: listHealthDailiesInRange(database, range),
      storedWeights: listWeightEntriesInRange(database, range),
      importedWeightDates: listImportedWeightDates(database, Object.keys(dailyMetrics)),
      now: getNow(),
    });
    if (writeRecords(writes)) saveImportState(nextState);
  }

  return async () => {
    if (!isImportAllowed()) return;
    const range = getHealthRange(getDeviceDate(getNow()));
    const reading = await healthStore.readDailyMetrics(range);
    for (const error of reading.errors) crashReporter.recordError(error);
    if (!isImportAllowed()) return;

    if (reading.access !== healthAccessSetting.loadResult(database)) saveAccess(reading.access);
    if (!hasMetrics(reading)) return;

    // A merge before the pull would restore a weight that another phone has deleted.
    await syncEngine.requestSync();
    if (isImportAllowed()) mergeMetrics(reading.dailyMetrics, range);
  };
}
