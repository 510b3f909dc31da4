export * from './doseHistory.ts';
export * from './nextDose.ts';
export * from './treatment.ts';
