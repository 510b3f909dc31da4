import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { PdfPreviewProps, PdfPrinter } from '../../src/services/pdfPrinter/PdfPrinter.ts';

const DOCUMENT_WIDTH = 848;

/** An iframe ignores the viewport meta tag, so a transform fits the sheet to the screen. */
function BrowserPdfPreview({ html, label }: PdfPreviewProps): ReactNode {
  const [size, setSize] = useState({ width: DOCUMENT_WIDTH, height: 0 });
  const scale = size.width / DOCUMENT_WIDTH;
  return (
    <View
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      <iframe
        title={label}
        srcDoc={html}
        sandbox=""
        style={{
          position: 'absolute',
          width: DOCUMENT_WIDTH,
          height: scale && size.height / scale,
          border: 0,
          transform: `scale(${scale})`,
          transformOrigin: 'top left',
        }}
      />
    </View>
  );
}

/** A page cannot write a PDF. Sharing opens the HTML in a new tab, where the browser prints it. */
export function createBrowserPdfPrinter(): PdfPrinter {
  return {
    requiresCssMargins: true,
    createPdf: async ({ html }) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),
    Preview: BrowserPdfPreview,
  };
}
