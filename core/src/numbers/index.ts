export * from './decimalText.ts';
export * from './formatNumber.ts';
export * from './parseDecimal.ts';
