import { calculateDailyMetrics, type DateRange, type HealthSamples } from '@evenstep/core';
import type { HealthAccess, HealthReading } from '../../src/services/healthStore/HealthStore.ts';

export function createFakeHealthStore() {
  const healthStore = {
    access: 'granted' as HealthAccess,
    samples: {} as HealthSamples,

    name: 'Apple Health',
    hrvMethod: 'sdnn' as const,
    accessInstructions: 'Allow access in the Health app.',
    requestAccess: jest.fn(async () => {}),
    readDailyMetrics: jest.fn(async (range: DateRange): Promise<HealthReading> => {
      const { access, samples } = healthStore;
      const dailyMetrics = access === 'granted' ? calculateDailyMetrics(samples, range) : {};
      return { access, dailyMetrics, errors: [] };
    }),
    openSettings: jest.fn(async () => {}),
  };
  return healthStore;
}
