import { median } from 'd3-array';
import {
  getDeviceUtcOffsetMinutes,
  getLocalDate,
  toRecordTime,
  type LocalDate,
  type RecordTime,
} from '../dates/index.ts';
import {
  getWeightEntryId,
  MIN_RECORD_DATE,
  toSaveWrite,
  type HealthDaily,
  type HrvMethod,
  type RecordWrite,
} from '../records/index.ts';
import { findConflictingWeight, listDailyWeights, type DatedWeight } from '../weight/index.ts';
import type { DailyMetrics, HealthMetric, MetricValues } from './dailyMetrics.ts';

const DAY_METRICS = ['steps', 'sleepMinutes', 'hrvMs', 'restingHr'] as const;
const CUMULATIVE_METRICS: readonly HealthMetric[] = ['steps', 'sleepMinutes'];
const EMPTY_DAY = {
  steps: null,
  sleepMinutes: null,
  hrvMs: null,
  hrvMethod: null,
  restingHr: null,
};

/** What one phone keeps from its last import. */
export interface HealthImportState {
  importTime: RecordTime;
  dailyMetrics: DailyMetrics;
  /** Earlier dates were imported in another time zone, and are final. */
  firstWritableDate: LocalDate;
}

interface HealthImportInput {
  dailyMetrics: DailyMetrics;
  hrvMethod: HrvMethod;
  previousState: HealthImportState | null;
  storedDays: readonly HealthDaily[];
  storedWeights: readonly DatedWeight[];
  /** The dates that have an imported weight, or the tombstone of one. */
  importedWeightDates: readonly LocalDate[];
  now: Date;
}

/**
 * Returns the value that replaces `storedValue`, or null. A phone fills gaps, corrects what it
 * imported itself and raises totals; under these rules two phones converge.
 */
function findReplacementValue(
  input: HealthImportInput,
  date: LocalDate,
  metric: HealthMetric,
  storedValue: number | null,
): number | null {
  const value = input.dailyMetrics[date]?.[metric];
  if (value === undefined || value === storedValue) return null;
  if (storedValue === null) return value;

  const isFromThisPhone = storedValue === input.previousState?.dailyMetrics[date]?.[metric];
  const isHigherTotal = CUMULATIVE_METRICS.includes(metric) && value > storedValue;
  return isFromThisPhone || isHigherTotal ? value : null;
}

function createDayWrite(input: HealthImportInput, date: LocalDate): RecordWrite | null {
  const day = input.storedDays.find((storedDay) => storedDay.date === date) ?? EMPTY_DAY;
  const changes: MetricValues = {};
  for (const metric of DAY_METRICS) {
    const value = findReplacementValue(input, date, metric, day[metric]);
    if (value !== null) changes[metric] = value;
  }
  if (Object.keys(changes).length === 0) return null;

  const hrvMethod = changes.hrvMs === undefined ? day.hrvMethod : input.hrvMethod;
  return toSaveWrite('healthDaily', { ...day, ...changes, hrvMethod, id: date, date });
}

/** Detects a typing error in another app, or another person on a shared scale. */
function isWeightOutlier(input: HealthImportInput, entry: DatedWeight): boolean {
  const medianKg = median(Object.values(input.dailyMetrics), ({ weightKg }) => weightKg);
  const conflictingWeight = findConflictingWeight({
    ...entry,
    weightEntries: input.storedWeights.filter(({ source }) => source === 'manual'),
    baseline: { weightKg: medianKg ?? entry.weightKg, date: null },
  });
  return conflictingWeight !== null;
}

function createWeightWrite(input: HealthImportInput, date: LocalDate): RecordWrite | null {
  const storedEntry = listDailyWeights(input.storedWeights).find((entry) => entry.date === date);
  const wasDeleted = !storedEntry && input.importedWeightDates.includes(date);
  if (wasDeleted || storedEntry?.source === 'manual') return null;

  const weightKg = findReplacementValue(input, date, 'weightKg', storedEntry?.weightKg ?? null);
  if (weightKg === null) return null;

  const entry = { date, weightKg, source: 'health' } as const;
  if (isWeightOutlier(input, entry)) return null;
  return toSaveWrite('weightEntry', { ...entry, id: getWeightEntryId(entry) });
}

/** After travel the store splits past days at another midnight, which would move their records. */
function getFirstWritableDate(previousState: HealthImportState | null): LocalDate {
  if (!previousState) return MIN_RECORD_DATE;
  const { instant, utcOffsetMinutes } = previousState.importTime;
  const isSameTimeZone = getDeviceUtcOffsetMinutes(new Date(instant)) === utcOffsetMinutes;
  return isSameTimeZone ? previousState.firstWritableDate : getLocalDate(instant, utcOffsetMinutes);
}

/** Returns the saves that merge `dailyMetrics` into the stored records. It never deletes. */
export function planHealthImport(input: HealthImportInput): {
  writes: RecordWrite[];
  nextState: HealthImportState;
} {
  const { dailyMetrics, previousState, now } = input;
  const firstWritableDate = getFirstWritableDate(previousState);
  const writes = Object.keys(dailyMetrics)
    .filter((date) => date >= firstWritableDate)
    .flatMap((date) => [createDayWrite(input, date), createWeightWrite(input, date)])
    .filter((write) => write !== null);
  return { writes, nextState: { importTime: toRecordTime(now), dailyMetrics, firstWritableDate } };
}
