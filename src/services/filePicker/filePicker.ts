export interface PickedFile {
  sizeBytes: number;
  /** Decodes the file as UTF-8. It can be called once. */
  readText: () => Promise<string>;
}

/** The system document picker. */
export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}
