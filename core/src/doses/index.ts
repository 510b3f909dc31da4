export * from './adherence.ts';
export * from './doseChecks.ts';
export * from './doseLabels.ts';
export * from './doseLevels.ts';
export * from './doseStatus.ts';
export * from './injectionSites.ts';
export type { DoseHistory, DoseStatus, TimedDoseLog } from './matching.ts';
export * from './pauses.ts';
export {
  findScheduleInForce,
  listScheduledDates,
  sortSchedules,
  type SchedulePattern,
} from './schedules.ts';
export * from './sorting.ts';
