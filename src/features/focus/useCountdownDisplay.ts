import { SECOND_MS } from '@/core/dates';
import { getRemainingSec, isCountdownPaused } from '@/domain/focus/countdown';
import type { Countdown } from '@/domain/focus/records';
import { useDateFormatter } from '@/hooks/DateFormatterProvider';
import { useCurrentDate } from '@/hooks/useCurrentDate';

export interface CountdownDisplay {
  remainingSec: number;
  /** The remaining share of the planned length, from 0 to 1. */
  remainingRatio: number;
  isPaused: boolean;
  /** `Paused` or the end time. */
  caption: string;
}

/** Renders its component each second, and only while its screen is focused. */
export function useCountdownDisplay(countdown: Countdown): CountdownDisplay {
  const now = useCurrentDate(SECOND_MS);
  const { formatTime } = useDateFormatter();
  const remainingSec = getRemainingSec(countdown, now.getTime());
  const isPaused = isCountdownPaused(countdown);

  return {
    remainingSec,
    remainingRatio: (remainingSec * SECOND_MS) / countdown.plannedMs,
    isPaused,
    caption: isPaused ? 'Paused' : `Ends ${formatTime(new Date(countdown.endsAtMs))}`,
  };
}
