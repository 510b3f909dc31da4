import type { HealthStore } from '../../src/services/healthStore/HealthStore.ts';

export function createFakeHealthStore(): HealthStore {
  return {};
}
