import { getRatio } from '@/core/math';
import {
  measureConsistency,
  POINTS_PER_UNIT_VARIATION,
  scoreVariations,
  type ResponseTimeSpread,
} from '@/domain/assessment/measures';
import type { TrialEvent } from '@/domain/trial';

import {
  createScoreSteps,
  findDecimalCount,
  formatNumber,
  roundToDecimals,
  UNMEASURED_SCORE_STEP,
  type CalculationStep,
} from './calculation';
import { DRILL_CONTENT } from '../content/drills';

/** At this precision of the variation, times are whole milliseconds. */
const MIN_DECIMAL_COUNT = 2;

/** Returns `spread` as it is displayed, with its variation computed from the rounded times. */
function roundSpread(spread: ResponseTimeSpread, decimalCount: number): ResponseTimeSpread {
  const timeDecimalCount = decimalCount - MIN_DECIMAL_COUNT;
  const meanMs = roundToDecimals(spread.meanMs, timeDecimalCount);
  const standardDeviationMs = roundToDecimals(spread.standardDeviationMs, timeDecimalCount);
  const variation = roundToDecimals(getRatio(standardDeviationMs, meanMs), decimalCount);
  return { meanMs, standardDeviationMs, variation };
}

function createSpreadStep(
  task: TrialEvent['task'],
  spread: ResponseTimeSpread | null,
  decimalCount: number,
): CalculationStep {
  const { name } = DRILL_CONTENT[task];
  if (!spread) return { label: `${name}: too few correct taps`, value: 'Left out' };

  const { standardDeviationMs, meanMs, variation } = roundSpread(spread, decimalCount);
  return {
    label: `${name}: spread ÷ average`,
    expression: `${standardDeviationMs} ms ÷ ${meanMs} ms`,
    value: variation.toFixed(decimalCount),
  };
}

/** Standard deviations cannot be displayed exactly, so this adds decimals until the steps agree. */
export function explainConsistency(trials: readonly TrialEvent[]): CalculationStep[] {
  const { signalSpread, interferenceSpread, score } = measureConsistency(trials);
  const spreads = [signalSpread, interferenceSpread].filter((spread) => spread !== null);
  const createSpreadSteps = (decimalCount: number): CalculationStep[] => [
    createSpreadStep('signal', signalSpread, decimalCount),
    createSpreadStep('interference', interferenceSpread, decimalCount),
  ];
  if (spreads.length === 0) return [...createSpreadSteps(MIN_DECIMAL_COUNT), UNMEASURED_SCORE_STEP];

  const getVariations = (decimalCount: number): number[] =>
    spreads.map((spread) => roundSpread(spread, decimalCount).variation);
  const decimalCount = findDecimalCount(
    score,
    MIN_DECIMAL_COUNT,
    (count) => scoreVariations(getVariations(count)).score,
  );
  const variations = getVariations(decimalCount);
  const displayed = scoreVariations(variations);
  const meanText = formatNumber(displayed.meanVariation);

  const steps = createSpreadSteps(decimalCount);
  if (variations.length > 1) {
    const sumText = variations.map((variation) => variation.toFixed(decimalCount)).join(' + ');
    steps.push({ label: 'Average of both', expression: `(${sumText}) ÷ 2`, value: meanText });
  }
  const expression = `100 − ${meanText} × ${POINTS_PER_UNIT_VARIATION}`;
  return [...steps, ...createScoreSteps(expression, displayed.score)];
}
