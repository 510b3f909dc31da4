export * from './doseAmount.ts';
export * from './products.ts';
export * from './disclaimer.ts';
