import { mean } from 'simple-statistics';

import {
  COST_MS_PER_POINT,
  measureDistractor,
  measureResponseControl,
  measureSustained,
  measureTracking,
  type Proportion,
} from '@/domain/assessment/measures';
import { CATEGORIES, type Category, type CategoryScores } from '@/domain/category';
import type { TrialEvent } from '@/domain/trial';

import {
  createScoreSteps,
  formatNumber,
  UNMEASURED_SCORE_STEP,
  type CalculationStep,
} from './calculation';
import { explainConsistency } from './consistencyCalculation';

export function formatProportion({ count, total }: Proportion): string {
  return `${count} of ${total}`;
}

/** Expressions use fractions because, unlike percentages, they are exact. */
function formatFraction({ count, total }: Proportion): string {
  return total === 0 ? '0' : `${count}/${total}`;
}

function formatMedian(medianMs: number | null): string {
  return medianMs === null ? 'None correct' : `${medianMs} ms`;
}

function explainSustained(trials: readonly TrialEvent[]): CalculationStep[] {
  const { firstThirdHits, lastThirdHits, hits, score } = measureSustained(trials);
  const steps = [
    { label: 'Caught in the first third', value: formatProportion(firstThirdHits) },
    { label: 'Caught in the last third', value: formatProportion(lastThirdHits) },
    { label: 'Caught overall', value: formatProportion(hits) },
  ];
  const overallText = `(${formatFraction(hits)}) × 100`;
  if (firstThirdHits.count === 0) {
    return [
      ...steps,
      { label: 'With none caught at first, last ÷ first counts as', value: '1' },
      ...createScoreSteps(`1 × ${overallText}`, score),
    ];
  }
  const ratioText = `(${formatFraction(lastThirdHits)}) ÷ (${formatFraction(firstThirdHits)})`;
  return [...steps, ...createScoreSteps(`${ratioText} × ${overallText}`, score)];
}

function explainResponseControl(trials: readonly TrialEvent[]): CalculationStep[] {
  const { falseTaps, score } = measureResponseControl(trials);
  return [
    { label: 'Decoys tapped', value: formatProportion(falseTaps) },
    ...createScoreSteps(`(1 − ${formatFraction(falseTaps)}) × 100`, score),
  ];
}

function createPenaltySteps(costMs: number, penalty: number): CalculationStep[] {
  const unclampedPenalty = costMs / COST_MS_PER_POINT;
  const step = {
    label: 'Points off',
    expression: `${formatNumber(costMs)} ÷ ${COST_MS_PER_POINT}`,
    value: formatNumber(unclampedPenalty),
  };
  if (unclampedPenalty === penalty) return [step];
  return [step, { label: `Points off stop at ${penalty}`, value: String(penalty) }];
}

function explainDistractor(trials: readonly TrialEvent[]): CalculationStep[] {
  const { congruentMedianMs, incongruentMedianMs, costMs, penalty, accuracy, score } =
    measureDistractor(trials);
  const medianSteps = [
    { label: 'Typical time, arrows agree', value: formatMedian(congruentMedianMs) },
    { label: 'Typical time, arrows clash', value: formatMedian(incongruentMedianMs) },
  ];
  if (costMs === null || penalty === null) return [...medianSteps, UNMEASURED_SCORE_STEP];

  return [
    ...medianSteps,
    {
      label: 'Slowdown',
      expression: `${incongruentMedianMs} − ${congruentMedianMs}`,
      value: `${formatNumber(costMs)} ms`,
    },
    ...createPenaltySteps(costMs, penalty),
    { label: 'Correct answers', value: formatProportion(accuracy) },
    ...createScoreSteps(`(100 − ${penalty}) × ${formatFraction(accuracy)}`, score),
  ];
}

function explainTracking(trials: readonly TrialEvent[]): CalculationStep[] {
  const { correctPicks, score } = measureTracking(trials);
  return [
    { label: 'Marked dots found', value: formatProportion(correctPicks) },
    ...createScoreSteps(`${formatFraction(correctPicks)} × 100`, score),
  ];
}

const EXPLAINERS: Record<Category, (trials: readonly TrialEvent[]) => CalculationStep[]> = {
  sustained: explainSustained,
  responseControl: explainResponseControl,
  consistency: explainConsistency,
  distractor: explainDistractor,
  tracking: explainTracking,
};

/** Returns the steps that lead from `trials` to their score in `category`. */
export function explainScore(category: Category, trials: readonly TrialEvent[]): CalculationStep[] {
  return EXPLAINERS[category](trials);
}

export function explainIndex(scores: CategoryScores): CalculationStep[] {
  const values = CATEGORIES.map((category) => scores[category]);
  return createScoreSteps(`(${values.join(' + ')}) ÷ ${values.length}`, mean(values));
}
