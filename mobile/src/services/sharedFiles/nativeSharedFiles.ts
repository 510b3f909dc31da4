import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFiles } from './SharedFiles.ts';

const SHARE_OPTIONS = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'outgoing');
}

/** Returns a path in the directory that `deleteFiles` clears. No file exists at that path. */
export function prepareSharedFile(fileName: string): File {
  const directory = getSharedDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  if (file.exists) file.delete();
  return file;
}

export function createNativeSharedFiles(): SharedFiles {
  return {
    async writeTextFile(fileName, text) {
      const file = prepareSharedFile(fileName);
      file.create();
      await file.write(text);
      return file.uri;
    },
    shareFile: (uri, type) => shareAsync(uri, SHARE_OPTIONS[type]),
    async deleteFiles() {
      const directory = getSharedDirectory();
      if (directory.exists) directory.delete();
    },
  };
}
