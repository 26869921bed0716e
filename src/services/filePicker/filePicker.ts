export interface PickedFile {
  sizeBytes: number;
  readText: () => Promise<string>;
}

/** The system document picker. */
export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}
