import type { ExpoServices } from '../../src/services/createExpoServices.ts';
import type { HealthStore } from '../../src/services/healthStore/HealthStore.ts';

export function createDevHealthStore(services: ExpoServices): HealthStore {
  return {};
}
