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

type Bucketer = (symptoms: readonly SymptomEntry[]) => DaysSinceDoseBucket[];

/** Returns the same key for labels that differ only in case or spacing. */
export function getSymptomKey(symptom: Pick<Symptom, 'type' | 'customText'>): string {
  return getSymptomLabel(symptom).normalize('NFKC').replace(/\s+/g, ' ').toLowerCase();
}

function getSymptomDay(symptom: SymptomEntry): number {
  return getLocalEpochDay(symptom.occurredAt, symptom.utcOffsetMinutes);
}

function getSeverity(symptom: SymptomEntry): number {
  return symptom.severity;
}

/** Sorts `doseLogs` once and returns a function that buckets any list of symptoms. */
function createBucketer(doseLogs: SymptomHistory['doseLogs']): Bucketer {
  const doses = doseLogs
    .map((log) => ({
      takenAtMs: Date.parse(log.takenAt),
      day: getLocalEpochDay(log.takenAt, log.utcOffsetMinutes),
    }))
    .sort((first, second) => first.takenAtMs - second.takenAtMs || first.day - second.day);
  const doseBisector = bisector((dose: { takenAtMs: number }) => dose.takenAtMs);

  const findBucketIndex = (symptom: SymptomEntry): number | null => {
    const lastDose = doses[doseBisector.right(doses, Date.parse(symptom.occurredAt)) - 1];
    if (!lastDose) return null;
    // After westward travel, a symptom can have an earlier local date than the dose before it.
    const dayCount = Math.max(getSymptomDay(symptom) - lastDose.day, 0);
    return Math.min(dayCount, DAYS_SINCE_DOSE_LABELS.length - 1);
  };

  return (symptoms) => {
    const symptomsByIndex = new Map(groups(symptoms, findBucketIndex));
    return DAYS_SINCE_DOSE_LABELS.map((label, index) => {
      const entries = symptomsByIndex.get(index) ?? [];
      return {
        label,
        entryCount: entries.length,
        meanSeverity: mean(entries, getSeverity) ?? null,
      };
    });
  };
}

/** Returns the frequency and mean severity of all symptoms by calendar days since the last dose. */
export function summarizeDaysSinceDose({
  symptoms,
  doseLogs,
}: SymptomHistory): DaysSinceDoseBucket[] {
  return createBucketer(doseLogs)(symptoms);
}

function listSummaries(symptoms: readonly SymptomEntry[], toBuckets: Bucketer): SymptomSummary[] {
  const summaries = groups(symptoms, getSymptomKey).map(([key, entries]) => ({
    key,
    // Code unit order prefers a capitalized spelling and does not depend on the input order.
    label: least(entries.map(getSymptomLabel)) ?? key,
    entryCount: entries.length,
    dayCount: new Set(entries.map(getSymptomDay)).size,
    meanSeverity: mean(entries, getSeverity) ?? 0,
    worstSeverity: max(entries, getSeverity) ?? 0,
    byDaysSinceDose: toBuckets(entries),
  }));
  return sort(
    summaries,
    (summary) => -summary.entryCount,
    (summary) => summary.key,
  );
}

/** Returns one summary for each symptom, the most frequent first. */
export function summarizeSymptoms({ symptoms, doseLogs }: SymptomHistory): SymptomSummary[] {
  return listSummaries(symptoms, createBucketer(doseLogs));
}

/** Returns `summarizeSymptoms` and `summarizeDaysSinceDose` from one pass over `doseLogs`. */
export function summarizeSymptomPatterns({ symptoms, doseLogs }: SymptomHistory): {
  summaries: SymptomSummary[];
  byDaysSinceDose: DaysSinceDoseBucket[];
} {
  const toBuckets = createBucketer(doseLogs);
  return { summaries: listSummaries(symptoms, toBuckets), byDaysSinceDose: toBuckets(symptoms) };
}
