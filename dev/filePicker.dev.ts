import { Platform } from 'react-native';

import type { FilePicker, PickedFile } from '@/services/filePicker/filePicker';
import { createFakeFilePicker } from '@test/filePicker.fake';

function pickBrowserFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
    });
    input.click();
  });
}

/** A browser opens its file dialog. On a phone, every pick is cancelled. */
export function createDevFilePicker(): FilePicker {
  return Platform.OS === 'web' ? { pickFile: pickBrowserFile } : createFakeFilePicker();
}
