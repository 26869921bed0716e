import { getCalendars, getLocales } from 'expo-localization';

import { createDateFormatter } from '@/core/dateFormatter';
import { formatMinutesAndSeconds } from '@/core/format';
import { getRemainingSec, isCountdownPaused } from '@/domain/focus/countdown';
import type { Countdown } from '@/domain/focus/records';

export function formatRemainingTime(countdown: Countdown): string {
  return formatMinutesAndSeconds(getRemainingSec(countdown, Date.now()));
}

/** Describes `countdown` in text that stays true without an update. */
export function describeCountdown(countdown: Countdown): string {
  if (isCountdownPaused(countdown)) return `Paused · ${formatRemainingTime(countdown)} left`;

  const [{ languageTag }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  const { formatTime } = createDateFormatter(languageTag, uses24hourClock);
  return `Ends at ${formatTime(new Date(countdown.endsAtMs))}`;
}
