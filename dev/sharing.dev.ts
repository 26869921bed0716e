import { Platform } from 'react-native';

import type { Sharing } from '@/services/sharing/sharing';
import { createFakeSharing } from '@test/sharing.fake';

function createBrowserSharing(): Sharing {
  const objectUrls: string[] = [];

  function downloadFile(name: string, mimeType: string, text: string): Promise<void> {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    objectUrls.push(link.href);
    return Promise.resolve();
  }

  return {
    shareText: (text) => downloadFile('fovea-shared-text.txt', 'text/plain', text),
    shareFile: ({ name, mimeType, text }) => downloadFile(name, mimeType, text),
    clearExportedFiles: () => objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
  };
}

/** A browser downloads what is shared. A phone only records it. */
export function createDevSharing(): Sharing {
  return Platform.OS === 'web' ? createBrowserSharing() : createFakeSharing();
}
