import { addDays, toEpochDay, type DailyMetrics, type DateRange } from '@evenstep/core';
import type { ExpoServices } from '../../src/services/createExpoServices.ts';
import { createEmptyReading } from '../../src/services/healthStore/healthReading.ts';
import type { HealthAccess, HealthStore } from '../../src/services/healthStore/HealthStore.ts';

const STORAGE_KEY = 'healthAccess';

/** Has no weights, which would contradict those of the signed-in account. */
function createSampleMetrics({ startDate, endDate }: DateRange): DailyMetrics {
  const dailyMetrics: DailyMetrics = {};
  for (let date = startDate; date <= endDate; date = addDays(date, 1)) {
    const variation = Math.sin(toEpochDay(date) * 2);
    dailyMetrics[date] = {
      steps: Math.round(6400 + variation * 2400),
      sleepMinutes: Math.round(425 - variation * 45),
      hrvMs: Math.round(42 + variation * 8),
      restingHr: Math.round(68 - variation * 3),
    };
  }
  return dailyMetrics;
}

/** Store a `HealthAccess` under the key `healthAccess` to preview that state. */
export function createDevHealthStore({ keyValueStore }: ExpoServices): HealthStore {
  return {
    name: 'Sample Health',
    hrvMethod: 'sdnn',
    accessInstructions:
      'Sample Health shared no data. Open it to allow access, then connect again.',
    requestAccess: async () => {},
    async readDailyMetrics(range) {
      const access = ((await keyValueStore.getItem(STORAGE_KEY)) ?? 'granted') as HealthAccess;
      if (access !== 'granted') return createEmptyReading(access);
      return { access, dailyMetrics: createSampleMetrics(range), errors: [] };
    },
    openSettings: () => keyValueStore.removeItem(STORAGE_KEY),
  };
}
