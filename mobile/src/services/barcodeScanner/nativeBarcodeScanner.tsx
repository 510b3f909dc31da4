import type { BarcodeScanner } from './BarcodeScanner.ts';

export function createNativeBarcodeScanner(): BarcodeScanner {
  return {};
}
