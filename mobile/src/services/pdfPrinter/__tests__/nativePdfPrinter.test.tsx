import { fireEvent, render, screen } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { createNativePdfPrinter } from '../nativePdfPrinter.tsx';

const mockFileUris = new Set<string>();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: jest.requireActual('react-native').View }));
jest.mock('../../sharedFiles/nativeSharedFiles.ts', () => ({
  prepareSharedFile: (fileName) => ({ uri: `file:///cache/outgoing/${fileName}` }),
}));
jest.mock('expo-file-system', () => ({
  File: class {
    constructor(uri) {
      this.uri = uri;
    }
    delete() {
      mockFileUris.delete(this.uri);
    }
    async move(destination) {
      this.delete();
      mockFileUris.add(destination.uri);
    }
  },
}));

const REQUEST = { html: '<p>Report</p>', fileName: 'report.pdf', paperName: 'a4' } as const;

function mockPrintDuration(durationMs: number) {
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    await new Promise((resolve) => setTimeout(resolve, durationMs));
    mockFileUris.add('file:///cache/Print/1.pdf');
    return { uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 };
  });
}

afterEach(() => {
  mockFileUris.clear();
  jest.useRealTimers();
});

it('prints on the requested paper at a fixed text size', async () => {
  mockPrintDuration(0);

  await createNativePdfPrinter().createPdf(REQUEST);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Report</p>',
    width: 595,
    height: 842,
    margins: { top: 32, right: 32, bottom: 32, left: 32 },
    textZoom: 100,
  });
});

it('requires CSS margins only on Android', () => {
  const expectedByPlatform = { ios: false, android: true };

  expect(createNativePdfPrinter().requiresCssMargins).toBe(expectedByPlatform[Platform.OS]);
});

it('moves the PDF to its name in the shared directory', async () => {
  mockPrintDuration(0);

  expect(await createNativePdfPrinter().createPdf(REQUEST)).toBe(
    'file:///cache/outgoing/report.pdf',
  );
  expect([...mockFileUris]).toEqual(['file:///cache/outgoing/report.pdf']);
});

it('rejects with the error of expo-print', async () => {
  jest
    .mocked(printToFileAsync)
    .mockRejectedValue(new Error('Error occurred while printing to PDF'));

  await expect(createNativePdfPrinter().createPdf(REQUEST)).rejects.toThrow(
    'while printing to PDF',
  );
});

it('rejects after the timeout, and deletes a file that arrives later', async () => {
  jest.useFakeTimers();
  mockPrintDuration(61_000);

  const assertion = expect(createNativePdfPrinter().createPdf(REQUEST)).rejects.toThrow('60000 ms');
  await jest.advanceTimersByTimeAsync(61_000);

  await assertion;
  expect([...mockFileUris]).toEqual([]);
});

it('previews the HTML without JavaScript, and remounts after its process ends', async () => {
  const { Preview } = createNativePdfPrinter();
  await render(<Preview html="<p>Report</p>" label="Preview" />);
  const firstView = screen.getByLabelText('Preview');

  await fireEvent(firstView, 'contentProcessDidTerminate');

  expect(firstView).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Preview').props).toMatchObject({
    source: { html: '<p>Report</p>' },
    javaScriptEnabled: false,
  });
});
