import type { FilePicker } from '@/services/filePicker/filePicker';

export function createFakeFilePicker(): FilePicker {
  return { pickFile: async () => null };
}
