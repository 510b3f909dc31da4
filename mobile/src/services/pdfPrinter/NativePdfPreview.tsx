import { useReducer, type ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import type { PdfPreviewProps } from './PdfPrinter.ts';

/** Shows the HTML instead of the file, because Android's WebView cannot display a PDF. */
export function NativePdfPreview({ html, label }: PdfPreviewProps): ReactNode {
  // The system can terminate the rendering process while the user shares to another app.
  const [mountCount, remountView] = useReducer((count: number) => count + 1, 0);
  return (
    <WebView
      key={mountCount}
      aria-label={label}
      source={{ html }}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      textZoom={100}
      setBuiltInZoomControls
      setDisplayZoomControls={false}
      onContentProcessDidTerminate={remountView}
      onRenderProcessGone={remountView}
    />
  );
}
