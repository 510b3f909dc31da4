import { isDateInRange, type DateRange, type LocalDate } from '../../dates/index.ts';
import { listDoseHistory, type DoseHistoryEntry } from '../../doseLogging/index.ts';
import {
  findPauseOnDate,
  findScheduleInForce,
  listEffectiveLevels,
  listPauses,
  matchDoseLogs,
  sortSchedules,
  summarizeAdherence,
  type AdherenceSummary,
  type DosePause,
  type ScheduledDose,
} from '../../doses/index.ts';
import { listDosePeriods, type DosePeriod } from '../../escalation/index.ts';
import type { DoseLevel, DoseSchedule, Medication } from '../../records/index.ts';
import type { ReportRecords } from './reportRecords.ts';

/** "Current" and "next" are relative to the last day of the range. */
export interface DoseSection {
  medications: Medication[];
  /** In the order in which they apply. */
  schedules: DoseSchedule[];
  /** The periods that overlap the range, oldest first. The last one is current. */
  periods: DosePeriod[];
  /** During a pause, the schedule that the pause follows. */
  currentSchedule: DoseSchedule | null;
  currentPause: DosePause | null;
  nextLevel: DoseLevel | null;
  /** Null unless the range ends today. */
  plannedSchedule: DoseSchedule | null;
  /** Null unless the range ends today. */
  plannedPause: DosePause | null;
  /** The pauses that ended inside the range, before its last day. */
  endedPauses: (DosePause & DateRange)[];
  adherence: AdherenceSummary;
  /** The logs that `adherence` omits, because their scheduled date is outside the range. */
  dueOutsideRangeCount: number;
  /** The logs whose amount differs from the level on their date. */
  differentAmountCount: number;
  /** Oldest first. */
  history: DoseHistoryEntry[];
  /** The last entry of `history` that has a log. */
  lastDose: DoseHistoryEntry | null;
}

function countDueOutsideRange(
  history: DoseHistoryEntry[],
  scheduledDoses: ScheduledDose[],
  range: DateRange,
): number {
  const logIds = new Set(history.map(({ log }) => log?.id));
  return scheduledDoses.filter(
    ({ date, doseLogId }) => doseLogId && logIds.has(doseLogId) && !isDateInRange(date, range),
  ).length;
}

function countDifferentAmounts(history: DoseHistoryEntry[], periods: DosePeriod[]): number {
  return history.filter(({ date, log }) => {
    const period = periods.findLast(({ startDate }) => startDate <= date);
    return log && period && log.amountMg !== period.level.amountMg;
  }).length;
}

export function buildDoseSection(
  records: ReportRecords,
  range: DateRange,
  today: LocalDate,
): DoseSection {
  const { startDate, endDate } = range;
  const schedules = sortSchedules(records.doseSchedule);
  const levels = listEffectiveLevels(records.doseLevel);
  const pauses = listPauses(schedules);
  const currentPause = findPauseOnDate({ schedules, date: endDate });
  const isPlanned = (event: { startDate: LocalDate }): boolean =>
    endDate === today && event.startDate > today;

  const input = { schedules, doseLogs: records.doseLog, today: endDate, range };
  const history = listDoseHistory(input)
    .filter((entry) => isDateInRange(entry.date, range))
    .reverse();
  const periods = listDosePeriods({
    ...input,
    levels,
    weightEntries: records.weightEntry,
    symptoms: records.symptom,
  });

  return {
    medications: records.medication,
    schedules,
    periods,
    currentSchedule:
      schedules.find(({ id }) => id === currentPause?.scheduleId) ??
      findScheduleInForce({ schedules, date: endDate }),
    currentPause,
    nextLevel: levels.find((level) => level.startDate > endDate) ?? null,
    plannedSchedule: schedules.find(isPlanned) ?? null,
    plannedPause: pauses.find(isPlanned) ?? null,
    endedPauses: pauses
      .map((pause) => ({ ...pause, endDate: pause.endDate ?? endDate }))
      .filter((pause) => pause.endDate >= startDate && pause.endDate < endDate),
    adherence: summarizeAdherence(input),
    dueOutsideRangeCount: countDueOutsideRange(history, matchDoseLogs(input).scheduledDoses, range),
    differentAmountCount: countDifferentAmounts(history, periods),
    history,
    lastDose: history.findLast((entry) => entry.log) ?? null,
  };
}

export function hasMedicationSwitch({ periods }: DoseSection): boolean {
  return periods.slice(1).some((period) => period.change === 'switch');
}
