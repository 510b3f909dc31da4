import type { PaperName } from '@evenstep/core';
import type { ComponentType } from 'react';

export interface PdfRequest {
  html: string;
  fileName: string;
  paperName: PaperName;
}

export interface PdfPreviewProps {
  html: string;
  label: string;
}

export interface PdfPrinter {
  /** True when the HTML must set the page margins, false when the printer sets them. */
  requiresCssMargins: boolean;
  /** Resolves to a URI for `SharedFiles.shareFile`. */
  createPdf(request: PdfRequest): Promise<string>;
  /** Fills its parent with a zoomable view of the HTML that was printed. */
  Preview: ComponentType<PdfPreviewProps>;
}
