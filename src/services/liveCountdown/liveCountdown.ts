/** The focus countdown on the lock screen. */
export interface LiveCountdown {
  /** Removes the countdown, including one left by an earlier launch. */
  cancel: () => Promise<void>;
}
