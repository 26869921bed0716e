import { countWhere } from '@/core/array';
import { clamp } from '@/core/math';

import type { Session } from '../session';
import { isProDrill } from './catalog';
import { MAX_LEVEL, MIN_LEVEL, type DrillId, type DrillRun } from './records';

export const LEVEL_UP_ACCURACY = 0.85;
export const LEVEL_DOWN_ACCURACY = 0.6;
export const STAR_LEVELS = [4, 7, 10];

const RUNS_PER_LEVEL_CHANGE = 2;
const RECENT_RUN_COUNT = 3;

export interface DrillProgress {
  drillId: DrillId;
  level: number;
  /** Follows the highest level ever reached. */
  stars: number;
  /** The last three runs since the level changed, oldest first. */
  recentAccuracies: number[];
  isPro: boolean;
}

export function countStars(level: number): number {
  return countWhere(STAR_LEVELS, (starLevel) => level >= starLevel);
}

function getLevelStep(accuracies: readonly number[]): number {
  const lastAccuracies = accuracies.slice(-RUNS_PER_LEVEL_CHANGE);
  if (lastAccuracies.length < RUNS_PER_LEVEL_CHANGE) return 0;
  if (lastAccuracies.every((accuracy) => accuracy >= LEVEL_UP_ACCURACY)) return 1;
  if (lastAccuracies.every((accuracy) => accuracy < LEVEL_DOWN_ACCURACY)) return -1;
  return 0;
}

/** Returns `progress` after one more run with `accuracy` (0–1). */
export function applyDrillRun(progress: DrillProgress, accuracy: number): DrillProgress {
  if (!(accuracy >= 0 && accuracy <= 1)) {
    throw new RangeError(`accuracy must be between 0 and 1, received ${accuracy}`);
  }
  const accuracies = [...progress.recentAccuracies, accuracy].slice(-RECENT_RUN_COUNT);
  const level = clamp(progress.level + getLevelStep(accuracies), MIN_LEVEL, MAX_LEVEL);
  return {
    ...progress,
    level,
    stars: Math.max(progress.stars, countStars(level)),
    recentAccuracies: level === progress.level ? accuracies : [],
  };
}

/** Returns every run in `sessions`, alone or in a circuit, oldest first. */
export function getDrillRuns(sessions: readonly Session[]): DrillRun[] {
  const runs: DrillRun[] = [];
  for (const session of sessions) {
    if (session.kind === 'drill') runs.push(session.result);
    if (session.kind === 'circuit') runs.push(...session.result.runs);
  }
  return runs;
}

/**
 * Returns every run in `sessions`, with those dated after `now` first. They were recorded under a
 * wrong clock, and at the end of the list they would override each later level change.
 */
export function getRunsInPlayOrder(sessions: readonly Session[], now: Date): DrillRun[] {
  const pastCount = sessions.findLastIndex(({ startedAt }) => new Date(startedAt) <= now) + 1;
  return getDrillRuns(sessions.slice(pastCount).concat(sessions.slice(0, pastCount)));
}

/** Derives the progress of `drillId` from the levels stored in `runs`. */
export function deriveDrillProgress(runs: readonly DrillRun[], drillId: DrillId): DrillProgress {
  const drillRuns = runs.filter((run) => run.drillId === drillId);
  // A run that starts below the current level belongs to a history that a restore has merged.
  const level = drillRuns.reduce(
    (current, run) => (run.levelBefore < current ? current : run.levelAfter),
    MIN_LEVEL,
  );
  const highestLevel = drillRuns.reduce(
    (highest, run) => Math.max(highest, run.levelBefore, run.levelAfter),
    MIN_LEVEL,
  );
  const levelChangeIndex = drillRuns.findLastIndex(
    (run) => run.levelBefore !== level || run.levelAfter !== level,
  );
  const recentRuns = drillRuns.slice(levelChangeIndex + 1).slice(-RECENT_RUN_COUNT);

  return {
    drillId,
    level,
    stars: countStars(highestLevel),
    recentAccuracies: recentRuns.map((run) => run.accuracy),
    isPro: isProDrill(drillId),
  };
}
