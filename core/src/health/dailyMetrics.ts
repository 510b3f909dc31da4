import { greatest, mean, rollup, sum } from 'd3-array';
import {
  addDays,
  getDeviceDate,
  isDateInRange,
  type DateRange,
  type LocalDate,
} from '../dates/index.ts';
import { roundNumber } from '../numbers/index.ts';
import { MAX_BODY_WEIGHT_KG, MIN_BODY_WEIGHT_KG } from '../records/index.ts';
import { listSleepSessions, type SleepInterval } from './sleep.ts';

/** Health Connect refuses to read more than 30 days before the first permission grant. */
export const HEALTH_DAY_COUNT = 30;

export interface HealthSample {
  time: Date;
  value: number;
}

/** A type is absent when the user denied it or its query failed. */
export interface HealthSamples {
  /** The store's daily totals, because raw samples from a phone and a watch overlap. */
  steps?: HealthSample[];
  sleep?: SleepInterval[];
  hrvMs?: HealthSample[];
  restingHr?: HealthSample[];
  weightKg?: HealthSample[];
}

export type HealthMetric = 'steps' | 'sleepMinutes' | 'hrvMs' | 'restingHr' | 'weightKg';

export type MetricValues = Partial<Record<HealthMetric, number>>;

/** Has only the dates and metrics that have a value. */
export type DailyMetrics = Record<LocalDate, MetricValues>;

interface MetricRule {
  minimum: number;
  maximum: number;
  fractionDigits: number;
  aggregate: (samples: HealthSample[]) => number | undefined;
}

const getSum: MetricRule['aggregate'] = (samples) => sum(samples, ({ value }) => value);
const getMean: MetricRule['aggregate'] = (samples) => mean(samples, ({ value }) => value);
const getLatest: MetricRule['aggregate'] = (samples) =>
  greatest(samples, ({ time }) => time)?.value;

// Every minimum excludes 0, which Health Connect returns for a day without data.
const METRIC_RULES: Record<HealthMetric, MetricRule> = {
  steps: { minimum: 1, maximum: 200_000, fractionDigits: 0, aggregate: getSum },
  sleepMinutes: { minimum: 1, maximum: 1440, fractionDigits: 0, aggregate: getSum },
  hrvMs: { minimum: 1, maximum: 500, fractionDigits: 1, aggregate: getMean },
  restingHr: { minimum: 20, maximum: 250, fractionDigits: 0, aggregate: getMean },
  weightKg: {
    minimum: MIN_BODY_WEIGHT_KG,
    maximum: MAX_BODY_WEIGHT_KG,
    fractionDigits: 3,
    aggregate: getLatest,
  },
};

export function getHealthRange(today: LocalDate): DateRange {
  return { startDate: addDays(today, 1 - HEALTH_DAY_COUNT), endDate: today };
}

/** Aggregates by the device's date, and omits implausible values. */
export function calculateDailyMetrics(samples: HealthSamples, range: DateRange): DailyMetrics {
  const dailyMetrics: DailyMetrics = {};

  function addMetric(metric: HealthMetric, metricSamples: HealthSample[] = []): void {
    const { minimum, maximum, fractionDigits, aggregate } = METRIC_RULES[metric];
    const isPlausible = (value: number): boolean => value >= minimum && value <= maximum;
    const plausibleSamples = metricSamples.filter(({ value }) => isPlausible(value));

    for (const [date, value] of rollup(plausibleSamples, aggregate, ({ time }) =>
      getDeviceDate(time),
    )) {
      if (value === undefined || !isPlausible(value) || !isDateInRange(date, range)) continue;
      dailyMetrics[date] = { ...dailyMetrics[date], [metric]: roundNumber(value, fractionDigits) };
    }
  }

  // The first date's night began before `range`, so its samples are incomplete.
  const sleepSamples = listSleepSessions(samples.sleep ?? [])
    .filter(({ wakeTime }) => getDeviceDate(wakeTime) > range.startDate)
    .map(({ wakeTime, asleepMinutes }) => ({ time: wakeTime, value: asleepMinutes }));

  addMetric('steps', samples.steps);
  addMetric('sleepMinutes', sleepSamples);
  addMetric('hrvMs', samples.hrvMs);
  addMetric('restingHr', samples.restingHr);
  addMetric('weightKg', samples.weightKg);
  return dailyMetrics;
}
