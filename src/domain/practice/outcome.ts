import {
  countStars,
  deriveDrillProgress,
  LEVEL_DOWN_ACCURACY,
  LEVEL_UP_ACCURACY,
} from './progress';
import { MAX_LEVEL, MIN_LEVEL, type DrillRun } from './records';

/** What a run that left the level unchanged means for the next one. */
type LevelTrend = 'levelUpPending' | 'levelDownPending' | 'atMaxLevel' | 'atMinLevel' | 'stable';

export type LevelOutcome = 'levelUp' | 'levelDown' | LevelTrend;

interface StarOutcome {
  /** The drill's stars after the run. */
  stars: number;
  /** True only for the run that first reached a star's level. */
  isNewStar: boolean;
}

export function getLevelTrend(level: number, accuracy: number): LevelTrend {
  if (accuracy < LEVEL_DOWN_ACCURACY) {
    return level === MIN_LEVEL ? 'atMinLevel' : 'levelDownPending';
  }
  if (level === MAX_LEVEL) return 'atMaxLevel';
  return accuracy >= LEVEL_UP_ACCURACY ? 'levelUpPending' : 'stable';
}

export function getLevelOutcome({ levelBefore, levelAfter, accuracy }: DrillRun): LevelOutcome {
  if (levelAfter === levelBefore) return getLevelTrend(levelAfter, accuracy);
  return levelAfter > levelBefore ? 'levelUp' : 'levelDown';
}

/** Returns the stars as they stood after `run`, which must be an element of `runs`. */
export function getStarOutcome(runs: readonly DrillRun[], run: DrillRun): StarOutcome {
  const earlierRuns = runs.slice(0, runs.lastIndexOf(run));
  const starsBefore = Math.max(
    deriveDrillProgress(earlierRuns, run.drillId).stars,
    countStars(run.levelBefore),
  );
  const stars = Math.max(starsBefore, countStars(run.levelAfter));
  return { stars, isNewStar: stars > starsBefore };
}
