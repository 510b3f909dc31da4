import type { HealthStore } from './HealthStore.ts';

export function createNativeHealthStore(): HealthStore {
  return {};
}
