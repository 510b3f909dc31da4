import type { BarcodeScanner } from '../../src/services/barcodeScanner/BarcodeScanner.ts';

export function createFakeBarcodeScanner(): BarcodeScanner {
  return {};
}
