import { millisecondsInDay } from 'date-fns/constants';

import { getItemAt } from '@/core/array';

import { findLatestValidAssessment } from '../assessment/comparison';
import { findLowestCategory } from '../assessment/scoring';
import { CATEGORIES, type Category } from '../category';
import { completeSession, type Session, type SessionOfKind, type SessionStart } from '../session';
import { CATEGORY_DRILLS } from './catalog';
import type { CircuitLength, DrillId, DrillRun } from './records';

export const CIRCUIT_DRILL_COUNTS: Record<CircuitLength, number> = {
  quick: 2,
  standard: 5,
  extended: 10,
};

/** Points between the index and the lowest category. */
const MIN_STANDARD_DEFICIT = 10;
const MIN_EXTENDED_DEFICIT = 25;

export interface CircuitSuggestion {
  length: CircuitLength;
  /** Null without a valid assessment. */
  targetCategory: Category | null;
}

/** What a circuit will play. It is fixed when the circuit starts. */
export interface CircuitPlan extends CircuitSuggestion {
  drillIds: DrillId[];
}

interface CircuitStep {
  drillId: DrillId;
  /** The category for which the drill was selected. */
  category: Category;
}

function getSuggestedLength(scoreDeficit: number): CircuitLength {
  if (scoreDeficit >= MIN_EXTENDED_DEFICIT) return 'extended';
  return scoreDeficit >= MIN_STANDARD_DEFICIT ? 'standard' : 'quick';
}

export function suggestCircuit(sessions: readonly Session[], now: Date): CircuitSuggestion {
  const result = findLatestValidAssessment(sessions, now)?.result;
  if (!result) return { length: 'quick', targetCategory: null };
  const targetCategory = findLowestCategory(result);
  return { length: getSuggestedLength(result.index - result[targetCategory]), targetCategory };
}

function rotateItems<Item>(items: readonly Item[], stepCount: number): Item[] {
  const offset = stepCount % items.length;
  return [...items.slice(offset), ...items.slice(0, offset)];
}

/**
 * Returns the drills of `targetCategory`, then one from each other category in turn. The category
 * order and each category's list rotate by one a day.
 */
export function planCircuitSteps(
  length: CircuitLength,
  targetCategory: Category | null,
  dateKey: string,
): CircuitStep[] {
  const dayNumber = Date.parse(dateKey) / millisecondsInDay;
  const getDrills = (category: Category): DrillId[] =>
    rotateItems(CATEGORY_DRILLS[category], dayNumber);
  const otherCategories = rotateItems(CATEGORIES, dayNumber).filter(
    (category) => category !== targetCategory,
  );

  const drillCount = CIRCUIT_DRILL_COUNTS[length];
  const steps: CircuitStep[] = targetCategory
    ? getDrills(targetCategory).map((drillId) => ({ drillId, category: targetCategory }))
    : [];
  for (let iteration = 0; steps.length < drillCount; iteration += 1) {
    const category = getItemAt(otherCategories, iteration % otherCategories.length);
    const drillId = getDrills(category).find((id) => steps.every((step) => step.drillId !== id));
    if (drillId) steps.push({ drillId, category });
  }
  return steps.slice(0, drillCount);
}

export function planCircuit(
  length: CircuitLength,
  targetCategory: Category | null,
  dateKey: string,
): DrillId[] {
  return planCircuitSteps(length, targetCategory, dateKey).map((step) => step.drillId);
}

/** Returns the session of a circuit after `runs`. It is `ended_early` until the last drill. */
export function createCircuitSession(
  start: SessionStart,
  plan: CircuitPlan,
  runs: DrillRun[],
  now: Date,
): SessionOfKind<'circuit'> {
  return {
    kind: 'circuit',
    ...completeSession(start, now),
    status: runs.length === plan.drillIds.length ? 'completed' : 'ended_early',
    result: { ...plan, runs },
  };
}
