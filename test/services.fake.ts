import { createFakeBilling } from '@dev/billing.fake';

import { createFakeAmbiencePlayer } from './ambiencePlayer.fake';
import { createFakeFilePicker } from './filePicker.fake';
import { createFakeLiveCountdown } from './liveCountdown.fake';
import { createFakeNotifier } from './notifier.fake';
import { createFakeSharing } from './sharing.fake';
import { createFakeStorage } from './storage.fake';

export function createFakeServices() {
  let idCount = 0;
  return {
    storage: createFakeStorage(),
    billing: createFakeBilling(),
    notifier: createFakeNotifier(),
    liveCountdown: createFakeLiveCountdown(),
    ambiencePlayer: createFakeAmbiencePlayer(),
    sharing: createFakeSharing(),
    filePicker: createFakeFilePicker(),
    createId: () => `generated-${(idCount += 1)}`,
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
