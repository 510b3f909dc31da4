export * from './nutritionTargets.ts';
export * from './nutritionTotals.ts';
