import { findMedicationProduct } from '../catalog/index.ts';
import { fromEpochDay, getLocalEpochDay } from '../dates/index.ts';
import { matchSlots, type TimedDoseLog } from './matching.ts';
import type { SchedulePattern } from './schedules.ts';

export function findLatestDoseLog<Log extends TimedDoseLog>(doseLogs: readonly Log[]): Log | null {
  let latestLog: Log | null = null;
  let latestMs = -Infinity;
  for (const log of doseLogs) {
    const takenAtMs = Date.parse(log.takenAt);
    if (!latestLog || takenAtMs > latestMs || (takenAtMs === latestMs && log.id > latestLog.id)) {
      latestLog = log;
      latestMs = takenAtMs;
    }
  }
  return latestLog;
}

/**
 * Returns the log that "Log another dose?" names, or null when `newLog` needs no confirmation. A
 * stored log with the id of `newLog` is ignored, so the check also serves an edit.
 */
export function findConflictingDoseLog<Log extends TimedDoseLog>(input: {
  schedules: readonly SchedulePattern[];
  doseLogs: readonly Log[];
  newLog: TimedDoseLog;
}): Log | null {
  const { schedules, newLog } = input;
  const otherLogs = input.doseLogs.filter((log) => log.id !== newLog.id);
  const day = getLocalEpochDay(newLog.takenAt, newLog.utcOffsetMinutes);

  const sameDateLog = findLatestDoseLog(
    otherLogs.filter((log) => getLocalEpochDay(log.takenAt, log.utcOffsetMinutes) === day),
  );
  if (sameDateLog) return sameDateLog;

  const listUnscheduledIds = (doseLogs: readonly TimedDoseLog[]): string[] =>
    matchSlots({ schedules, doseLogs, today: fromEpochDay(day) }).unscheduledLogIds;
  const previousIds = new Set(listUnscheduledIds(otherLogs));
  const addedIds = listUnscheduledIds([...otherLogs, newLog]).filter((id) => !previousIds.has(id));
  if (!addedIds.includes(newLog.id)) {
    // A log on a scheduled date displaces an early log for that date: also a second dose.
    return findLatestDoseLog(otherLogs.filter((log) => addedIds.includes(log.id)));
  }

  const takenAtMs = Date.parse(newLog.takenAt);
  return findLatestDoseLog(otherLogs.filter((log) => Date.parse(log.takenAt) <= takenAtMs));
}

/** Returns false for a medication outside the catalog, which has no known strengths. */
export function isAboveHighestStrength(input: {
  amountMg: number;
  productId: string | null;
}): boolean {
  const product = findMedicationProduct(input.productId);
  return product !== null && input.amountMg > Math.max(...product.strengthsMg);
}
