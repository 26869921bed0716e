import { formatCount } from '@/core/format';
import type { Ambience } from '@/domain/focus/records';

import type { IconName } from '../Icon';

export const AMBIENCE_CONTENT: Record<Ambience, { label: string; icon: IconName }> = {
  none: { label: 'None', icon: 'volume-mute-outline' },
  brown: { label: 'Brown noise', icon: 'pulse-outline' },
  rain: { label: 'Rain', icon: 'rainy-outline' },
  deepfield: { label: 'Deep field', icon: 'planet-outline' },
};

export const AMBIENCE_FAILURE_MESSAGE = 'The sound couldn’t play. Tap it to try again.';

/** Formats `totalSec` for a sentence: `40 seconds`, `25 minutes`. */
export function formatFocusTime(totalSec: number): string {
  if (totalSec < 60) return formatCount(totalSec, 'second');
  return formatCount(Math.floor(totalSec / 60), 'minute');
}

/** Formats `totalSec` for a statistic: `40 sec`, `25 min`, `1 h 15 min`. */
export function formatShortFocusTime(totalSec: number): string {
  if (totalSec < 60) return `${totalSec} sec`;
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
