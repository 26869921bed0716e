import { LEVEL_DOWN_ACCURACY, LEVEL_UP_ACCURACY } from '@/domain/practice/progress';

const THRESHOLDS = [LEVEL_DOWN_ACCURACY, LEVEL_UP_ACCURACY, 1];

/** Formats `accuracy` (0–1) as a whole percentage, never rounding up to 60%, 85% or 100%. */
export function formatAccuracy(accuracy: number): string {
  const percent = Math.round(accuracy * 100);
  const isRoundedUpToThreshold = THRESHOLDS.some(
    (threshold) => accuracy < threshold && percent === Math.round(threshold * 100),
  );
  return `${isRoundedUpToThreshold ? percent - 1 : percent}%`;
}
