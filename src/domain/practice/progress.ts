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

function countStars(level: number): number {
  return countWhere(STAR_LEVELS, (starLevel) => level >= starLevel);
}

function getLevelStep(accuracies: readonly number[]): number {
  const lastAccuracies = accuracies.slice(-RUNS_PER_LEVEL_CHANGE);
  if (lastAccuracies.length < RUNS_PER_LEVEL_CHANGE) return 0;
  if (lastAccuracies.every((accuracy) => accuracy >= LEVEL_UP_ACCURACY)) return 1;
  if (lastAccuracies.every((accuracy) => accuracy < LEVEL_DOWN_ACCURACY)) return -1;
  return 0;
}

function recordRun(progress: DrillProgress, accuracy: number, level: number): DrillProgress {
  const accuracies = [...progress.recentAccuracies, accuracy].slice(-RECENT_RUN_COUNT);
  return {
    ...progress,
    level,
    stars: Math.max(progress.stars, countStars(level)),
    recentAccuracies: level === progress.level ? accuracies : [],
  };
}

/** Returns `progress` after one more run with `accuracy` (0–1). */
export function applyDrillRun(progress: DrillProgress, accuracy: number): DrillProgress {
  if (!(accuracy >= 0 && accuracy <= 1)) {
    throw new RangeError(`accuracy must be between 0 and 1, received ${accuracy}`);
  }
  const step = getLevelStep([...progress.recentAccuracies, accuracy]);
  return recordRun(progress, accuracy, clamp(progress.level + step, MIN_LEVEL, MAX_LEVEL));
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

/** Derives the progress of `drillId` from the levels stored in `runs`. */
export function deriveDrillProgress(runs: readonly DrillRun[], drillId: DrillId): DrillProgress {
  const initialProgress: DrillProgress = {
    drillId,
    level: MIN_LEVEL,
    stars: 0,
    recentAccuracies: [],
    isPro: isProDrill(drillId),
  };
  return runs
    .filter((run) => run.drillId === drillId)
    .reduce((progress, run) => recordRun(progress, run.accuracy, run.levelAfter), initialProgress);
}
