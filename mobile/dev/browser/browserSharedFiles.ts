import type { SharedFiles } from '../../src/services/sharedFiles/SharedFiles.ts';

/** Sharing downloads a written file, and opens any other URI in a new tab. */
export function createBrowserSharedFiles(): SharedFiles {
  const fileNamesByUri = new Map<string, string>();
  return {
    async writeTextFile(fileName, text) {
      const uri = URL.createObjectURL(new Blob([text]));
      fileNamesByUri.set(uri, fileName);
      return uri;
    },
    async shareFile(uri) {
      const fileName = fileNamesByUri.get(uri);
      if (fileName)
        Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
      else window.open(uri);
    },
    async deleteFiles() {
      for (const uri of fileNamesByUri.keys()) URL.revokeObjectURL(uri);
      fileNamesByUri.clear();
    },
  };
}
