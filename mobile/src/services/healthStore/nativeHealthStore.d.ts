import type { HealthStore } from './HealthStore.ts';

/** Metro resolves this module to its `.ios.ts` or `.android.ts` implementation. */
export function createNativeHealthStore(): HealthStore;
