import { getRemainingSec, isCountdownPaused } from '@/domain/focus/countdown';
import type { Countdown } from '@/domain/focus/records';
import type { LiveCountdown } from '@/services/liveCountdown/liveCountdown';

type CountdownUpdate =
  { type: 'show'; taskName: string; countdown: Countdown } | { type: 'cancel' };

export interface FakeLiveCountdown extends LiveCountdown {
  /** Every call that changed the lock screen, in order. */
  updates: CountdownUpdate[];
  shouldFail: boolean;
  /** Returns what the lock screen shows at the current time. */
  getDisplay: () => { taskName: string; remainingSec: number; isPaused: boolean } | null;
}

export function createFakeLiveCountdown(): FakeLiveCountdown {
  const liveCountdown: FakeLiveCountdown = {
    updates: [],
    shouldFail: false,
    getDisplay() {
      const update = liveCountdown.updates.at(-1);
      if (update?.type !== 'show') return null;
      return {
        taskName: update.taskName,
        remainingSec: getRemainingSec(update.countdown, Date.now()),
        isPaused: isCountdownPaused(update.countdown),
      };
    },
    async show(taskName, countdown) {
      if (liveCountdown.shouldFail) throw new Error('simulated failure to post the countdown');
      liveCountdown.updates.push({ type: 'show', taskName, countdown });
    },
    async cancel() {
      if (liveCountdown.shouldFail) throw new Error('simulated failure to cancel the countdown');
      if (liveCountdown.getDisplay()) liveCountdown.updates.push({ type: 'cancel' });
    },
  };
  return liveCountdown;
}
