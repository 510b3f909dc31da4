import type { BarcodeScanner } from '../../src/services/barcodeScanner/BarcodeScanner.ts';

export function createBrowserBarcodeScanner(): BarcodeScanner {
  return {};
}
