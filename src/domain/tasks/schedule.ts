import { createRange } from '@/core/array';
import type { Random } from '@/core/random';

/** The least time before the first trial of a task. Drift, The Feed and Wait start sooner. */
export const LEAD_IN_MS = 1000;

export interface ScheduledTrial {
  /** Planned time from the start of the task. */
  onsetMs: number;
  /** Time from the onset during which a touch counts as the response. */
  windowMs: number;
}

export function getWindowEndMs(trial: ScheduledTrial): number {
  return trial.onsetMs + trial.windowMs;
}

/** Returns how many trials of `meanIntervalMs` fit in `durationMs` after the lead-in. */
export function countFittingTrials(durationMs: number, meanIntervalMs: number): number {
  return Math.floor((durationMs - LEAD_IN_MS) / meanIntervalMs);
}

/** Returns `count` integers within ±`maxJitterMs` whose sum is 0, so a task keeps its length. */
export function drawJitters(random: Random, count: number, maxJitterMs: number): number[] {
  const jitters = createRange(Math.floor(count / 2)).flatMap(() => {
    const jitterMs = random.drawInteger(0, maxJitterMs);
    return [jitterMs, -jitterMs];
  });
  return random.shuffleItems(count % 2 === 0 ? jitters : [...jitters, 0]);
}

/** Returns `length` flags in random order, of which `trueCount` are true. */
export function drawFlags(random: Random, length: number, trueCount: number): boolean[] {
  return random.shuffleItems(createRange(length).map((index) => index < trueCount));
}

/** Returns the length of the longest run of consecutive `items` that match `predicate`. */
export function getLongestRun<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): number {
  let runLength = 0;
  let longestRunLength = 0;
  for (const item of items) {
    runLength = predicate(item) ? runLength + 1 : 0;
    longestRunLength = Math.max(longestRunLength, runLength);
  }
  return longestRunLength;
}
