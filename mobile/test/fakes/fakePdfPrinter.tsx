import { View } from 'react-native';
import type { PdfPreviewProps, PdfRequest } from '../../src/services/pdfPrinter/PdfPrinter.ts';

function FakePdfPreview({ label }: PdfPreviewProps) {
  return <View aria-label={label} />;
}

export function createFakePdfPrinter() {
  const requests: PdfRequest[] = [];
  return {
    requests,
    requiresCssMargins: true,
    async createPdf(request: PdfRequest) {
      requests.push(request);
      return `file:///cache/${request.fileName}`;
    },
    Preview: FakePdfPreview,
  };
}
