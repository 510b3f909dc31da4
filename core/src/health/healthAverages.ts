import { count, mean } from 'd3-array';
import { HRV_METHODS, type HrvMethod, type RecordFields } from '../records/index.ts';

export const HRV_METHOD_LABELS: Record<HrvMethod, string> = { sdnn: 'SDNN', rmssd: 'RMSSD' };

export interface DailyAverage {
  mean: number;
  /** The days that have a value: the denominator of `mean`. */
  dayCount: number;
}

/** A metric is null when no day has it. */
export interface HealthAverages {
  steps: DailyAverage | null;
  sleepMinutes: DailyAverage | null;
  restingHr: DailyAverage | null;
  /** One average for each method that has data, because SDNN and RMSSD are not comparable. */
  hrvMs: (DailyAverage & { method: HrvMethod | null })[];
}

function calculateDailyAverage(values: (number | null)[]): DailyAverage | null {
  const meanValue = mean(values);
  return meanValue === undefined ? null : { mean: meanValue, dayCount: count(values) };
}

export function calculateHealthAverages(
  days: readonly RecordFields<'healthDaily'>[],
): HealthAverages {
  return {
    steps: calculateDailyAverage(days.map((day) => day.steps)),
    sleepMinutes: calculateDailyAverage(days.map((day) => day.sleepMinutes)),
    restingHr: calculateDailyAverage(days.map((day) => day.restingHr)),
    hrvMs: [...HRV_METHODS, null].flatMap((method) => {
      const methodDays = days.filter((day) => day.hrvMethod === method);
      const average = calculateDailyAverage(methodDays.map((day) => day.hrvMs));
      return average ? [{ ...average, method }] : [];
    }),
  };
}

/** Returns `7 h 5 min`, `8 h` or `45 min`. */
export function formatSleep(sleepMinutes: number): string {
  const totalMinutes = Math.round(sleepMinutes);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
