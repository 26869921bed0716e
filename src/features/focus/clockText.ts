import { formatCount, formatMinutesAndSeconds } from '@/core/format';

/** Formats `totalSec` as `mm:ss`, which keeps its width below ten minutes. */
export function formatCountdownTime(totalSec: number): string {
  return formatMinutesAndSeconds(totalSec).padStart('mm:ss'.length, '0');
}

/** Formats `totalSec` for screen readers, which read `17:42` as a time of day. */
export function formatSpokenClock(totalSec: number): string {
  const minutes = formatCount(Math.floor(totalSec / 60), 'minute');
  return totalSec % 60 === 0 ? minutes : `${minutes} ${formatCount(totalSec % 60, 'second')}`;
}
