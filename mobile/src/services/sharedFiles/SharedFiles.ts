type SharedFileType = 'pdf' | 'csv' | 'json';

/** Temporary files for the share sheet: reports and exports. */
export interface SharedFiles {
  /** Replaces any file of that name, and resolves to the file's URI. */
  writeTextFile(fileName: string, text: string): Promise<string>;
  /** Resolves when the share sheet closes, whether or not the user shared the file. */
  shareFile(uri: string, type: SharedFileType): Promise<void>;
  deleteFiles(): Promise<void>;
}
