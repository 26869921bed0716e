import type { Ambience } from '@/domain/focus/records';

export type AmbienceSound = Exclude<Ambience, 'none'>;

/** Looped background sound that continues while the phone is locked. */
export interface AmbiencePlayer {
  /**
   * Loops `sound` in place of any other, and stops by itself at the epoch time `stopAtMs`, also in
   * the background. Resolves once playback has started; rejects if it cannot start.
   */
  play: (sound: AmbienceSound, stopAtMs: number) => Promise<void>;
  /** Stops playback and cancels a pending `play`, which then resolves. Never throws. */
  stop: () => void;
  /** Stops and frees the native player. On Android this cancels all of the app's notifications. */
  release: () => void;
  /**
   * Reports that the system stopped playback, as it does when audio focus is lost. Playback then
   * stays off until the next `play`. Returns an unsubscribe function.
   */
  addInterruptionListener: (listener: () => void) => () => void;
}
