import {
  formatSleep,
  HRV_METHOD_LABELS,
  type DailyAverage,
  type HealthAverages,
} from '../../health/index.ts';
import { formatNumber } from '../../numbers/index.ts';

/** A formatted average with its denominator. */
export interface AverageText {
  text: string;
  dayCount: number;
}

interface HealthMetric {
  label: string;
  /** Returns no element without data, and one for each HRV method. */
  formatAverages: (averages: HealthAverages) => AverageText[];
}

export function formatGrams(grams: number): string {
  return `${formatNumber(grams)} g`;
}

export function formatKilocalories(kcal: number): string {
  return `${formatNumber(kcal)} kcal`;
}

function formatAverage(
  average: DailyAverage | null,
  formatMean: (mean: number) => string,
): AverageText[] {
  return average ? [{ text: formatMean(average.mean), dayCount: average.dayCount }] : [];
}

export const HEALTH_METRICS: HealthMetric[] = [
  { label: 'Steps', formatAverages: ({ steps }) => formatAverage(steps, formatNumber) },
  {
    label: 'Sleep',
    formatAverages: ({ sleepMinutes }) => formatAverage(sleepMinutes, formatSleep),
  },
  {
    label: 'Resting HR',
    formatAverages: ({ restingHr }) =>
      formatAverage(restingHr, (mean) => `${formatNumber(mean)} bpm`),
  },
  {
    label: 'HRV',
    formatAverages: ({ hrvMs }) =>
      hrvMs.map(({ mean, dayCount, method }) => ({
        text: `${formatNumber(mean)} ms${method ? ` ${HRV_METHOD_LABELS[method]}` : ''}`,
        dayCount,
      })),
  },
];
