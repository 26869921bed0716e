import type { ExportFile, Sharing } from '@/services/sharing/sharing';

interface FakeSharing extends Sharing {
  sharedTexts: string[];
  /** The shared files that are still in the cache, oldest first. */
  exportedFiles: ExportFile[];
  shouldFail: boolean;
}

export function createFakeSharing(): FakeSharing {
  const sharing: FakeSharing = {
    sharedTexts: [],
    exportedFiles: [],
    shouldFail: false,
    async shareText(text) {
      if (sharing.shouldFail) throw new Error('simulated share failure');
      sharing.sharedTexts.push(text);
    },
    async shareFile(file) {
      if (sharing.shouldFail) throw new Error(`simulated failure to share "${file.name}"`);
      sharing.exportedFiles.push(file);
    },
    clearExportedFiles() {
      sharing.exportedFiles = [];
    },
  };
  return sharing;
}
