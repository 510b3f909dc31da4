import { getLocalDate, isDateInRange } from '../../dates/index.ts';
import type { DoseLevel, DoseSchedule } from '../../records/index.ts';
import type { ReportOptions } from '../reportForm.ts';
import type { ReportRecords } from './reportRecords.ts';

/** Removes what `options` exclude before any calculation, so that no figure can derive from it. */
export function redactRecords(records: ReportRecords, options: ReportOptions): ReportRecords {
  const { range, sections, includesNotes } = options;
  const includesSymptoms = sections.includes('symptoms');
  const isExcludedReason = (reason: string | null): boolean =>
    reason === 'side_effects' && !includesSymptoms;

  function redactNotes<Item extends { note: string | null }>(items: Item[]): Item[] {
    return includesNotes ? items : items.map((item) => ({ ...item, note: null }));
  }

  function redactLevel(level: DoseLevel): DoseLevel {
    if (!isDateInRange(level.startDate, range)) return { ...level, changeReason: null, note: null };
    return isExcludedReason(level.changeReason) ? { ...level, changeReason: null } : level;
  }

  // A null `pauseReason` would remove the pause. The reason `other` is not printed.
  function redactSchedule(schedule: DoseSchedule): DoseSchedule {
    return isExcludedReason(schedule.pauseReason)
      ? { ...schedule, pauseReason: 'other' }
      : schedule;
  }

  const doseLogs = records.doseLog.filter(
    (log) => getLocalDate(log.takenAt, log.utcOffsetMinutes) <= range.endDate,
  );
  const weightEntries = records.weightEntry.filter((entry) => entry.date <= range.endDate);
  return {
    ...records,
    doseSchedule: records.doseSchedule.map(redactSchedule),
    doseLevel: redactNotes(records.doseLevel.map(redactLevel)),
    doseLog: sections.includes('doses') ? redactNotes(doseLogs) : [],
    symptom: includesSymptoms ? redactNotes(records.symptom) : [],
    weightEntry: sections.includes('weight') ? weightEntries : [],
  };
}
