export interface ExportFile {
  name: string;
  mimeType: 'text/csv' | 'application/json';
  text: string;
}

/** The system share sheet. Dismissing the sheet is not an error. */
export interface Sharing {
  shareText: (text: string) => Promise<void>;
  /** Writes `file` to the cache and shares it. On Android, a second concurrent call rejects. */
  shareFile: (file: ExportFile) => Promise<void>;
  /** Removes every file that `shareFile` has written to the cache, or throws. */
  clearExportedFiles: () => void;
}
