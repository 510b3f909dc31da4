import type { CrashReporter } from './CrashReporter.ts';

export function createNativeCrashReporter(): CrashReporter {
  return { recordError: console.error };
}
