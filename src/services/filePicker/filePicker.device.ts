import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FilePicker } from './filePicker';

async function readPickedFile(file: File): Promise<string> {
  try {
    return await file.text();
  } finally {
    // iOS returns a temporary copy, which would outlive "Delete all data". Android returns the original.
    if (Platform.OS === 'ios') file.delete();
  }
}

export function createDeviceFilePicker(): FilePicker {
  return {
    async pickFile() {
      // Mail and cloud apps often label a JSON file as text or binary, so no type is excluded.
      const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
      return file && { sizeBytes: file.size, readText: () => readPickedFile(file) };
    },
  };
}
