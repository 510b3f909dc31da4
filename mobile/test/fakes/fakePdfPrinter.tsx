import type { PdfPrinter } from '../../src/services/pdfPrinter/PdfPrinter.ts';

export function createFakePdfPrinter(): PdfPrinter {
  return {};
}
