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

/** Keeps an exact half rounding up: `84 * (41 / 56)` is 61.5, but evaluates to 61.49999999999999. */
const FLOATING_POINT_TOLERANCE = 1e-9;

/** Clamps `score` to 0–100 and rounds it half up. */
export function roundScore(score: number): number {
  return Math.round(clamp(score, 0, 100) + FLOATING_POINT_TOLERANCE);
}

/** Returns the five category scores of `trials`, each an integer from 0 to 100. */
export function scoreCategories(trials: readonly TrialEvent[]): CategoryScores {
  return {
    sustained: roundScore(measureSustained(trials).score),
    responseControl: roundScore(measureResponseControl(trials).score),
    consistency: roundScore(measureConsistency(trials).score),
    distractor: roundScore(measureDistractor(trials).score),
    tracking: roundScore(measureTracking(trials).score),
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
