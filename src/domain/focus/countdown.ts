import { MINUTE_MS, SECOND_MS } from '@/core/dates';
import { clamp } from '@/core/math';

import type { Countdown } from './records';

export function startCountdown(plannedMin: number, nowMs: number): Countdown {
  const plannedMs = plannedMin * MINUTE_MS;
  return { plannedMs, endsAtMs: nowMs + plannedMs, pausedAtMs: null, pausedMs: 0 };
}

export function isCountdownPaused(countdown: Countdown): boolean {
  return countdown.pausedAtMs !== null;
}

/** Returns a duration between 0 and `plannedMs` for any `nowMs`. */
export function getRemainingMs(countdown: Countdown, nowMs: number): number {
  const { plannedMs, endsAtMs, pausedAtMs } = countdown;
  return clamp(endsAtMs - (pausedAtMs ?? nowMs), 0, plannedMs);
}

/** Rounds up, so that the result is 0 only when the countdown has finished. */
export function getRemainingSec(countdown: Countdown, nowMs: number): number {
  return Math.ceil(getRemainingMs(countdown, nowMs) / SECOND_MS);
}

export function isCountdownFinished(countdown: Countdown, nowMs: number): boolean {
  return getRemainingMs(countdown, nowMs) === 0;
}

/** Returns `countdown` itself when it is already paused or has finished. */
export function pauseCountdown(countdown: Countdown, nowMs: number): Countdown {
  if (isCountdownPaused(countdown) || isCountdownFinished(countdown, nowMs)) return countdown;
  return { ...countdown, pausedAtMs: nowMs };
}

/** Returns the duration of all pauses, including the current one. */
export function getPausedMs({ pausedMs, pausedAtMs }: Countdown, nowMs: number): number {
  return pausedAtMs === null ? pausedMs : pausedMs + Math.max(0, nowMs - pausedAtMs);
}

/** Returns `countdown` itself when it is running. */
export function resumeCountdown(countdown: Countdown, nowMs: number): Countdown {
  if (!isCountdownPaused(countdown)) return countdown;
  return {
    plannedMs: countdown.plannedMs,
    endsAtMs: nowMs + getRemainingMs(countdown, nowMs),
    pausedAtMs: null,
    pausedMs: getPausedMs(countdown, nowMs),
  };
}

/**
 * Limits the end time to `plannedMs` after `nowMs`. A countdown would otherwise stay at its full
 * length until a clock that was set back caught up. Returns `countdown` itself when within the limit.
 */
export function limitEndTime(countdown: Countdown, nowMs: number): Countdown {
  const maxEndsAtMs = nowMs + countdown.plannedMs;
  if (isCountdownPaused(countdown) || countdown.endsAtMs <= maxEndsAtMs) return countdown;
  return { ...countdown, endsAtMs: maxEndsAtMs };
}
