export function createFakeSharedFiles() {
  const textByUri = new Map<string, string>();
  const shares: { uri: string; type: string; text?: string }[] = [];
  return {
    textByUri,
    shares,
    async writeTextFile(fileName: string, text: string) {
      const uri = `file:///cache/${fileName}`;
      textByUri.set(uri, text);
      return uri;
    },
    shareFile: async (uri: string, type: string) =>
      void shares.push({ uri, type, text: textByUri.get(uri) }),
    deleteFiles: async () => textByUri.clear(),
  };
}
