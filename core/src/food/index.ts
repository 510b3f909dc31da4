export * from './barcode.ts';
export * from './mealRecognition.ts';
export * from './nutritionTargets.ts';
export * from './nutritionTotals.ts';
export * from './product.ts';
