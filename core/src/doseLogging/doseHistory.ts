import { getLocalDate, type LocalDate } from '../dates/index.ts';
import { compareStrings, matchDoseLogs } from '../doses/index.ts';
import type { DoseLog, DoseSchedule } from '../records/index.ts';

export interface DoseHistoryEntry {
  date: LocalDate;
  /** `untracked` is a log dated before the first schedule. */
  status: 'on_time' | 'late' | 'missed' | 'unscheduled' | 'untracked';
  /** Null for a scheduled dose that was not logged. */
  log: DoseLog | null;
}

/** Returns every log, and every scheduled date that closed without one, newest first. */
export function listDoseHistory(history: {
  schedules: readonly DoseSchedule[];
  doseLogs: readonly DoseLog[];
  today: LocalDate;
}): DoseHistoryEntry[] {
  const { scheduledDoses } = matchDoseLogs(history);
  const statusByLogId = new Map(scheduledDoses.map(({ doseLogId, status }) => [doseLogId, status]));

  const logEntries = history.doseLogs.map((log): DoseHistoryEntry => {
    const date = getLocalDate(log.takenAt, log.utcOffsetMinutes);
    const status = statusByLogId.get(log.id);
    if (status === 'on_time' || status === 'late') return { date, status, log };

    const isTracked = history.schedules.some(({ startDate }) => startDate <= date);
    return { date, status: isTracked ? 'unscheduled' : 'untracked', log };
  });
  const missedEntries = scheduledDoses
    .filter(({ status }) => status === 'missed')
    .map(({ date }): DoseHistoryEntry => ({ date, status: 'missed', log: null }));

  return [...logEntries, ...missedEntries].sort(
    (first, second) =>
      compareStrings(second.date, first.date) ||
      compareStrings(second.log?.takenAt ?? '', first.log?.takenAt ?? ''),
  );
}
