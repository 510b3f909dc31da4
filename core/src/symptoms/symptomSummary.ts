import { bisector, groups, least, max, mean, sort } from 'd3-array';
import { getLocalEpochDay } from '../dates/index.ts';
import type { DoseLog, Symptom } from '../records/index.ts';
import { getSymptomLabel } from './symptomLabels.ts';

/** One label for each element of a `byDaysSinceDose` array. */
export const DAYS_SINCE_DOSE_LABELS = ['0', '1', '2', '3', '4', '5', '6', '7+'] as const;

type SymptomEntry = Omit<Symptom, 'id' | 'updatedAt' | 'note'>;

interface SymptomHistory {
  symptoms: readonly SymptomEntry[];
  /** Includes the logs before the first of `symptoms`. */
  doseLogs: readonly Pick<DoseLog, 'takenAt' | 'utcOffsetMinutes'>[];
}

export interface DaysSinceDoseBucket {
  label: string;
  entryCount: number;
  meanSeverity: number | null;
}

export interface SymptomSummary {
  /** The normalized label, unique among the summaries. */
  key: string;
  label: string;
  entryCount: number;
  dayCount: number;
  meanSeverity: number;
  worstSeverity: number;
  /** Excludes entries that precede the first dose. */
  byDaysSinceDose: DaysSinceDoseBucket[];
}

interface ParsedSymptom {
  key: string;
  label: string;
  severity: number;
  day: number;
  /** Into `DAYS_SINCE_DOSE_LABELS`; null before the first dose. */
  bucketIndex: number | null;
}

/** Returns the same key for labels that differ only in case or spacing. */
export function getSymptomKey(symptom: Pick<Symptom, 'type' | 'customText'>): string {
  const label = getSymptomLabel(symptom);
  // Only typed text needs normalizing, which is slow.
  return (symptom.customText ? label.normalize('NFKC').replace(/\s+/g, ' ') : label).toLowerCase();
}

const doseBisector = bisector((dose: { takenAtMs: number }) => dose.takenAtMs);

function parseSymptoms({ symptoms, doseLogs }: SymptomHistory): ParsedSymptom[] {
  const doses = doseLogs
    .map((log) => ({ log, takenAtMs: Date.parse(log.takenAt) }))
    .sort(
      (first, second) =>
        first.takenAtMs - second.takenAtMs ||
        first.log.utcOffsetMinutes - second.log.utcOffsetMinutes,
    );

  function findBucketIndex({ occurredAt }: SymptomEntry, day: number): number | null {
    const lastLog = doses[doseBisector.right(doses, Date.parse(occurredAt)) - 1]?.log;
    if (!lastLog) return null;
    // After westward travel, a symptom can have an earlier local date than the dose before it.
    const dayCount = Math.max(day - getLocalEpochDay(lastLog.takenAt, lastLog.utcOffsetMinutes), 0);
    return Math.min(dayCount, DAYS_SINCE_DOSE_LABELS.length - 1);
  }

  return symptoms.map((symptom) => {
    const day = getLocalEpochDay(symptom.occurredAt, symptom.utcOffsetMinutes);
    return {
      key: getSymptomKey(symptom),
      label: getSymptomLabel(symptom),
      severity: symptom.severity,
      day,
      bucketIndex: findBucketIndex(symptom, day),
    };
  });
}

function getSeverity(symptom: ParsedSymptom): number {
  return symptom.severity;
}

function createBuckets(symptoms: ParsedSymptom[]): DaysSinceDoseBucket[] {
  return DAYS_SINCE_DOSE_LABELS.map((label, index) => {
    const entries = symptoms.filter(({ bucketIndex }) => bucketIndex === index);
    return { label, entryCount: entries.length, meanSeverity: mean(entries, getSeverity) ?? null };
  });
}

function createSummaries(symptoms: ParsedSymptom[]): SymptomSummary[] {
  const summaries = groups(symptoms, ({ key }) => key).map(([key, entries]) => ({
    key,
    // Code unit order prefers a capitalized spelling and does not depend on the input order.
    label: least(entries.map(({ label }) => label)) ?? key,
    entryCount: entries.length,
    dayCount: new Set(entries.map(({ day }) => day)).size,
    meanSeverity: mean(entries, getSeverity) ?? 0,
    worstSeverity: max(entries, getSeverity) ?? 0,
    byDaysSinceDose: createBuckets(entries),
  }));
  return sort(
    summaries,
    (summary) => -summary.entryCount,
    (summary) => summary.key,
  );
}

/** Returns one summary for each symptom, the most frequent first. */
export function summarizeSymptoms(history: SymptomHistory): SymptomSummary[] {
  return createSummaries(parseSymptoms(history));
}

/** Returns the result of `summarizeSymptoms`, and the buckets of all symptoms together. */
export function summarizeSymptomPatterns(history: SymptomHistory): {
  summaries: SymptomSummary[];
  byDaysSinceDose: DaysSinceDoseBucket[];
} {
  const symptoms = parseSymptoms(history);
  return { summaries: createSummaries(symptoms), byDaysSinceDose: createBuckets(symptoms) };
}
