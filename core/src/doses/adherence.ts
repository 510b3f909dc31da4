import {
  getLocalEpochDay,
  isDateInRange,
  toEpochDay,
  type DateRange,
  type LocalDate,
} from '../dates/index.ts';
import { matchDoseLogs } from './doseStatus.ts';
import type { DoseHistory, DoseStatus } from './matching.ts';

export interface AdherenceSummary {
  /** Scheduled dates in the range, without pending ones. */
  dueCount: number;
  /** `onTimeCount` plus `lateCount`. */
  loggedCount: number;
  onTimeCount: number;
  lateCount: number;
  notLoggedDates: LocalDate[];
  unscheduledCount: number;
  /** Between consecutive logs in the range; null with fewer than two. */
  longestIntervalDays: number | null;
}

function findLongestInterval(days: number[]): number | null {
  if (days.length < 2) return null;
  const sortedDays = [...days].sort((first, second) => first - second);
  return sortedDays.reduce(
    (longest, day, index) => Math.max(longest, (sortedDays[index + 1] ?? day) - day),
    0,
  );
}

/** Takes the whole history, because a log outside `range` can match a date inside it. */
export function summarizeAdherence(input: DoseHistory & { range: DateRange }): AdherenceSummary {
  const { scheduledDoses, unscheduledLogIds } = matchDoseLogs(input);
  const listDates = (status: DoseStatus): LocalDate[] =>
    scheduledDoses
      .filter((dose) => dose.status === status && isDateInRange(dose.date, input.range))
      .map((dose) => dose.date);
  const onTimeCount = listDates('on_time').length;
  const lateCount = listDates('late').length;
  const notLoggedDates = listDates('missed');

  const startDay = toEpochDay(input.range.startDate);
  const endDay = toEpochDay(input.range.endDate);
  const logs = input.doseLogs
    .map((log) => ({ id: log.id, day: getLocalEpochDay(log.takenAt, log.utcOffsetMinutes) }))
    .filter(({ day }) => day >= startDay && day <= endDay);
  const unscheduledIds = new Set(unscheduledLogIds);

  return {
    dueCount: onTimeCount + lateCount + notLoggedDates.length,
    loggedCount: onTimeCount + lateCount,
    onTimeCount,
    lateCount,
    notLoggedDates,
    unscheduledCount: logs.filter((log) => unscheduledIds.has(log.id)).length,
    longestIntervalDays: findLongestInterval(logs.map((log) => log.day)),
  };
}
