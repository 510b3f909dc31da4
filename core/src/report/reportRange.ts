import { max, min } from 'd3-array';
import {
  addDays,
  countDaysInRange,
  formatDate,
  getDeviceDate,
  getLocalDate,
  type DateRange,
  type LocalDate,
} from '../dates/index.ts';
import { formatCount } from '../numbers/index.ts';
import type { AccountRecords, ReportLog } from '../records/index.ts';

export const REPORT_RANGE_PRESETS = [
  'days_30',
  'days_90',
  'since_last_report',
  'whole_treatment',
  'custom',
] as const;
export type ReportRangePreset = (typeof REPORT_RANGE_PRESETS)[number];

export interface ReportRangeContext {
  today: LocalDate;
  treatmentStartDate: LocalDate | null;
  lastReportDate: LocalDate | null;
}

/** Returns the date of the first level or log; a log can precede the first level. */
export function findFirstTreatmentDate(
  records: Pick<AccountRecords, 'doseLevel' | 'doseLog'>,
): LocalDate | null {
  return (
    min([
      ...records.doseLevel.map((level) => level.startDate),
      ...records.doseLog.map((log) => getLocalDate(log.takenAt, log.utcOffsetMinutes)),
    ]) ?? null
  );
}

/**
 * Returns the last date that a report covered. Reports created on `today` are ignored, so that
 * a corrected report has the same range as the one that it replaces.
 */
export function findLastReportDate(
  reportLogs: readonly ReportLog[],
  today: LocalDate,
): LocalDate | null {
  const earlierLogs = reportLogs.filter((log) => getDeviceDate(new Date(log.createdAt)) < today);
  return max(earlierLogs, (log) => log.endDate) ?? null;
}

/** Reads the dates of `selection` only for the `custom` preset. */
export function getReportRange(
  selection: DateRange & { preset: ReportRangePreset },
  { today, treatmentStartDate, lastReportDate }: ReportRangeContext,
): DateRange {
  if (selection.preset === 'custom')
    return { startDate: selection.startDate, endDate: selection.endDate };

  const startDate = {
    days_30: addDays(today, -29),
    days_90: addDays(today, -89),
    // The last report lacks whatever was recorded later on its last day.
    since_last_report: lastReportDate,
    whole_treatment: treatmentStartDate,
  }[selection.preset];
  return { startDate: startDate !== null && startDate < today ? startDate : today, endDate: today };
}

/** Returns `Jul 20 – Aug 16, 2026`, with both years when they differ. */
export function formatReportDates({ startDate, endDate }: DateRange): string {
  const endText = formatDate(endDate, 'monthDayYear');
  if (startDate === endDate) return endText;
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${formatDate(startDate, isSameYear ? 'monthDay' : 'monthDayYear')} – ${endText}`;
}

/** Returns `Apr 2 – Jun 30, 2026 (90 days)`. */
export function formatReportPeriod(range: DateRange): string {
  return `${formatReportDates(range)} (${formatCount(countDaysInRange(range), 'day')})`;
}
