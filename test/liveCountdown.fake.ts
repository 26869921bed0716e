import type { LiveCountdown } from '@/services/liveCountdown/liveCountdown';

export type FakeLiveCountdown = LiveCountdown;

export function createFakeLiveCountdown(): FakeLiveCountdown {
  return { cancel: async () => undefined };
}
