export * from './doseAmount.ts';
export * from './products.ts';
