export * from './healthAverages.ts';
