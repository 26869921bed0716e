import type { Sharing } from '@/services/sharing/sharing';

interface FakeSharing extends Sharing {
  sharedTexts: string[];
  shouldFail: boolean;
}

export function createFakeSharing(): FakeSharing {
  const sharing: FakeSharing = {
    sharedTexts: [],
    shouldFail: false,
    async shareText(text) {
      if (sharing.shouldFail) throw new Error('simulated share failure');
      sharing.sharedTexts.push(text);
    },
  };
  return sharing;
}
