export * from './dosePeriods.ts';
export * from './periodLabels.ts';
export type { PeriodStatistics } from './periodStatistics.ts';
export type { PeriodWeightChange } from './periodWeight.ts';
