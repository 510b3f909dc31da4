export * from './formatWeight.ts';
export * from './heightText.ts';
export * from './units.ts';
export * from './weightHistory.ts';
export * from './weightProgress.ts';
export * from './weightText.ts';
