export * from './dailyMetrics.ts';
export * from './healthAverages.ts';
export * from './healthImport.ts';
export type { SleepInterval } from './sleep.ts';
