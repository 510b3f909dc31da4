export * from './formatWeight.ts';
export * from './heightText.ts';
export * from './units.ts';
export * from './weightEntryForm.ts';
export * from './weightGoal.ts';
export * from './weightHistory.ts';
export * from './weightProgress.ts';
export * from './weightText.ts';
