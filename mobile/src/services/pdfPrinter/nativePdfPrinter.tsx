import { PAGE_MARGIN_PT, PAPER_SIZES } from '@evenstep/core';
import { File } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';
import { prepareSharedFile } from '../sharedFiles/nativeSharedFiles.ts';
import { NativePdfPreview } from './NativePdfPreview.tsx';
import type { PdfPrinter } from './PdfPrinter.ts';

const PRINT_TIMEOUT_MS = 60_000;

/** expo-print never settles when the system terminates its rendering process. */
function printWithTimeout(options: FilePrintOptions): Promise<File> {
  return new Promise((resolve, reject) => {
    let hasTimedOut = false;
    const timer = setTimeout(() => {
      hasTimedOut = true;
      reject(new Error(`printToFileAsync did not settle within ${PRINT_TIMEOUT_MS} ms`));
    }, PRINT_TIMEOUT_MS);

    printToFileAsync(options)
      .then(({ uri }) => {
        // A late file is outside the directory that sign-out clears.
        if (hasTimedOut) new File(uri).delete();
        else resolve(new File(uri));
      })
      .catch(reject)
      .finally(() => clearTimeout(timer));
  });
}

export function createNativePdfPrinter(): PdfPrinter {
  return {
    // Android ignores the `margins` option. On iOS, CSS margins could add to it.
    requiresCssMargins: Platform.OS === 'android',
    async createPdf({ html, fileName, paperName }) {
      const margin = PAGE_MARGIN_PT;
      const printedFile = await printWithTimeout({
        html,
        width: PAPER_SIZES[paperName].widthPt,
        height: PAPER_SIZES[paperName].heightPt,
        margins: { top: margin, right: margin, bottom: margin, left: margin },
        // Android otherwise applies the system font scale, and pages overflow.
        textZoom: 100,
      });
      const sharedFile = prepareSharedFile(fileName);
      await printedFile.move(sharedFile);
      return sharedFile.uri;
    },
    Preview: NativePdfPreview,
  };
}
