import { isDateInRange, type DateRange, type LocalDate } from '../../dates/index.ts';
import { listDoseHistory, type DoseHistoryEntry } from '../../doseLogging/index.ts';
import {
  findPauseOnDate,
  listEffectiveLevels,
  listPauses,
  sortSchedules,
  summarizeAdherence,
  type AdherenceSummary,
  type DosePause,
} from '../../doses/index.ts';
import { listDosePeriods, type DosePeriod } from '../../escalation/index.ts';
import type { DoseLevel, DoseSchedule, Medication } from '../../records/index.ts';
import { findFirstTreatmentDate } from '../reportRange.ts';
import { clipRange } from './clipRange.ts';
import type { ReportRecords } from './reportRecords.ts';

/** "Current" and "next" are relative to the last day of the range. */
export interface DoseSection {
  treatmentStartDate: LocalDate | null;
  medications: Medication[];
  schedules: DoseSchedule[];
  /** The periods that overlap the range, oldest first. The last one is current. */
  periods: DosePeriod[];
  /** The last schedule that started, also during a pause. */
  currentSchedule: DoseSchedule | null;
  nextLevel: DoseLevel | null;
  /** The pauses that overlap the range, clipped to it. */
  pauses: (DosePause & DateRange)[];
  currentPause: DosePause | null;
  /** Null unless the range ends today. */
  plannedPause: DosePause | null;
  adherence: AdherenceSummary;
  /** Oldest first. */
  history: DoseHistoryEntry[];
}

export function buildDoseSection(
  records: ReportRecords,
  range: DateRange,
  today: LocalDate,
): DoseSection {
  const { endDate } = range;
  const schedules = sortSchedules(records.doseSchedule);
  const history = { schedules, doseLogs: records.doseLog, today: endDate, range };
  const pauses = listPauses(schedules);
  // A level from outside the range discloses only its date and amount.
  const levels = listEffectiveLevels(records.doseLevel).map((level) =>
    isDateInRange(level.startDate, range) ? level : { ...level, changeReason: null, note: null },
  );

  return {
    treatmentStartDate: findFirstTreatmentDate(records),
    medications: records.medication,
    schedules,
    periods: listDosePeriods({
      ...history,
      levels,
      weightEntries: records.weightEntry,
      symptoms: records.symptom,
    }),
    currentSchedule: schedules.findLast((schedule) => schedule.startDate <= endDate) ?? null,
    nextLevel: levels.find((level) => level.startDate > endDate) ?? null,
    pauses: pauses
      .map((pause) => ({ ...pause, ...clipRange(pause, range) }))
      .filter((pause) => pause.startDate <= pause.endDate),
    currentPause: findPauseOnDate({ schedules, date: endDate }),
    plannedPause: pauses.find((pause) => endDate === today && pause.startDate > today) ?? null,
    adherence: summarizeAdherence(history),
    history: listDoseHistory(history)
      .filter((entry) => isDateInRange(entry.date, range))
      .reverse(),
  };
}

export function hasMedicationSwitch({ periods }: DoseSection): boolean {
  return periods.slice(1).some((period) => period.change === 'switch');
}
