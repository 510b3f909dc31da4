import type { PdfPrinter } from '../../src/services/pdfPrinter/PdfPrinter.ts';

export function createBrowserPdfPrinter(): PdfPrinter {
  return {};
}
