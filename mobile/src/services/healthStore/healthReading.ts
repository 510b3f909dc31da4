import {
  addDays,
  calculateDailyMetrics,
  toDeviceDateTime,
  type DateRange,
  type HealthSamples,
} from '@evenstep/core';
import type { HealthAccess, HealthReading } from './HealthStore.ts';

/** From the local midnight that starts a range to the one that ends it. */
export interface TimeBounds {
  startDate: Date;
  endDate: Date;
}

export type SampleReader = (bounds: TimeBounds) => Promise<HealthSamples>;

export function createEmptyReading(access: HealthAccess): HealthReading {
  return { access, dailyMetrics: {}, errors: [] };
}

export function hasMetrics({ dailyMetrics }: HealthReading): boolean {
  return Object.keys(dailyMetrics).length > 0;
}

/** Runs `readers` independently, so that one failed type does not lose the others. */
export async function runSampleReaders(
  readers: SampleReader[],
  range: DateRange,
): Promise<HealthReading> {
  const bounds = {
    startDate: toDeviceDateTime(range.startDate, '00:00'),
    endDate: toDeviceDateTime(addDays(range.endDate, 1), '00:00'),
  };
  const samples: HealthSamples = {};
  const errors: unknown[] = [];
  for (const result of await Promise.allSettled(
    readers.map((readSamples) => readSamples(bounds)),
  )) {
    if (result.status === 'fulfilled') Object.assign(samples, result.value);
    else errors.push(result.reason);
  }

  const reading: HealthReading = {
    access: 'granted',
    dailyMetrics: calculateDailyMetrics(samples, range),
    errors,
  };
  if (errors.length > 0 && !hasMetrics(reading)) throw errors[0];
  return reading;
}
