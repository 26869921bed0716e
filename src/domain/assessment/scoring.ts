import { mean } from 'simple-statistics';

import { clamp } from '@/core/math';

import { CATEGORIES, type Category, type CategoryScores } from '../category';
import type { TrialEvent } from '../trial';
import {
  measureConsistency,
  measureDistractor,
  measureResponseControl,
  measureSustained,
  measureTracking,
} from './measures';

function roundScore({ score }: { score: number }): number {
  return Math.round(clamp(score, 0, 100));
}

/** Returns the five category scores of `trials`, each an integer from 0 to 100. */
export function scoreCategories(trials: readonly TrialEvent[]): CategoryScores {
  return {
    sustained: roundScore(measureSustained(trials)),
    responseControl: roundScore(measureResponseControl(trials)),
    consistency: roundScore(measureConsistency(trials)),
    distractor: roundScore(measureDistractor(trials)),
    tracking: roundScore(measureTracking(trials)),
  };
}

export function computeIndex(scores: CategoryScores): number {
  return Math.round(mean(CATEGORIES.map((category) => scores[category])));
}

/** A tie resolves to the earlier entry of CATEGORIES. */
export function findHighestCategory(scores: CategoryScores): Category {
  return CATEGORIES.reduce((highest, next) => (scores[next] > scores[highest] ? next : highest));
}

/** A tie resolves to the earlier entry of CATEGORIES. */
export function findLowestCategory(scores: CategoryScores): Category {
  return CATEGORIES.reduce((lowest, next) => (scores[next] < scores[lowest] ? next : lowest));
}
