import { roundScore } from '@/domain/assessment/scoring';

const MAX_DECIMAL_COUNT = 10;

/** One row of a calculation. The `value` of the last step is the score. */
export interface CalculationStep {
  label: string;
  /** The arithmetic that gives `value`, written with the numbers as they are displayed. */
  expression?: string;
  value: string;
}

export function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

/** Formats `value` with a typographic minus sign and no trailing zeros. */
export function formatNumber(value: number): string {
  return String(roundToDecimals(value, MAX_DECIMAL_COUNT)).replace('-', '−');
}

/** Returns the fewest decimals with which `getDisplayedScore` rounds as `score` does. */
export function findDecimalCount(
  score: number,
  minDecimalCount: number,
  getDisplayedScore: (decimalCount: number) => number,
): number {
  for (let decimalCount = minDecimalCount; decimalCount < MAX_DECIMAL_COUNT; decimalCount += 1) {
    if (roundScore(getDisplayedScore(decimalCount)) === roundScore(score)) return decimalCount;
  }
  return MAX_DECIMAL_COUNT;
}

function describeAdjustment(unroundedScore: number): string {
  if (unroundedScore > 100) return 'Scores stop at 100';
  return unroundedScore < 0 ? 'Scores stop at 0' : 'Rounded';
}

/** Returns the closing steps: `expression`, then its rounding or clamping if that changes it. */
export function createScoreSteps(expression: string, unroundedScore: number): CalculationStep[] {
  const score = roundScore(unroundedScore);
  const roundResult = (decimalCount: number): number =>
    roundToDecimals(unroundedScore, decimalCount);
  // With one decimal, 59.46 would read as 59.5 and seem to round to 60.
  const result = roundResult(findDecimalCount(unroundedScore, 1, roundResult));

  if (result === score) return [{ label: 'Score', expression, value: String(score) }];
  return [
    { label: 'Put together', expression, value: formatNumber(result) },
    { label: describeAdjustment(result), value: String(score) },
  ];
}

/** Ends a calculation that lacks the reaction times it needs. */
export const UNMEASURED_SCORE_STEP: CalculationStep = {
  label: 'Score, with nothing to measure',
  value: '0',
};
