import { act } from '@testing-library/react-native';

import { MINUTE_MS } from '@/core/dates';

export const FRAME_MS = 16;
export const DAY_MS = 86_400_000;

/** Advances the fake clock by `durationMs`, running timers, frames and promises on the way. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs due timers and promises in a test that renders nothing. */
export function flushPendingWork() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Moves the wall clock without running timers, as happens while the app is suspended. */
export function shiftWallClock(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
}

export function shiftMinutes(minutes: number) {
  shiftWallClock(minutes * MINUTE_MS);
}

/** Makes animation frames last FRAME_MS and stamps them with the clock that touches use. */
export function installFrameClock() {
  globalThis.requestAnimationFrame = (callback) =>
    setTimeout(() => callback(performance.now()), FRAME_MS - (performance.now() % FRAME_MS));
  globalThis.cancelAnimationFrame = (handle) => clearTimeout(handle);
}

/** Runs the frames in which Reanimated releases the callbacks of unmounted views. */
export function flushFrames() {
  const isClockFake = 'clock' in setTimeout;
  if (isClockFake) jest.advanceTimersByTime(2 * FRAME_MS);
}
