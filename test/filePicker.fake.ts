import type { FilePicker, PickedFile } from '@/services/filePicker/filePicker';

interface FakeFilePicker extends FilePicker {
  /** The file that the user picks, or null when the user cancels. */
  selectedFile: PickedFile | null;
  selectText: (text: string) => void;
}

export function createFakeFilePicker(): FakeFilePicker {
  const filePicker: FakeFilePicker = {
    selectedFile: null,
    selectText(text) {
      const sizeBytes = new TextEncoder().encode(text).length;
      filePicker.selectedFile = { sizeBytes, readText: async () => text };
    },
    pickFile: async () => filePicker.selectedFile,
  };
  return filePicker;
}
