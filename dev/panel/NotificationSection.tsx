import type { ReactNode } from 'react';

import type { FakeLiveCountdown } from '@test/liveCountdown.fake';
import type { FakeNotifier } from '@test/notifier.fake';

export function NotificationSection(_props: {
  notifier: FakeNotifier;
  liveCountdown: FakeLiveCountdown;
}): ReactNode {
  return null;
}
