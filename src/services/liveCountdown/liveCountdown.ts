import type { Countdown } from '@/domain/focus/records';

/** The focus countdown on the lock screen. The system advances it while the app is suspended. */
export interface LiveCountdown {
  /** Shows `countdown` under the plain text `taskName`, replacing any countdown already shown. */
  show: (taskName: string, countdown: Countdown) => Promise<void>;
  /** Removes the countdown, including one left by an earlier launch. */
  cancel: () => Promise<void>;
}
