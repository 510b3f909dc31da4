import type { PdfPrinter } from './PdfPrinter.ts';

export function createNativePdfPrinter(): PdfPrinter {
  return {};
}
