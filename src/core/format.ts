/** Formats `totalSec` as `m:ss`. */
export function formatMinutesAndSeconds(totalSec: number): string {
  const wholeSec = Math.floor(totalSec);
  return `${Math.floor(wholeSec / 60)}:${String(wholeSec % 60).padStart(2, '0')}`;
}

/** Formats `ratio` (0–1) as a whole percentage. */
export function formatPercent(ratio: number): string {
  return `${Math.round(ratio * 100)}%`;
}

export function pluralizeNoun(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** Formats `count` with its noun: `1 day`, `4 days`. */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${count} ${pluralizeNoun(count, singular, plural)}`;
}
