import type { RoundResult, SequenceRound } from '@/domain/tasks/sequence';

import type { TileAppearance } from './TileFace';

export interface TileMark {
  appearance: TileAppearance;
  stepNumber?: number;
}

/** Returns the feedback that a tile shows, if any. `result` is null until the reveal. */
export function getTileMark(
  { tileIndexes, taps }: SequenceRound,
  result: RoundResult | null,
  tileIndex: number,
): TileMark | null {
  const tapIndex = taps.findLastIndex((tap) => tap.tileIndex === tileIndex);
  const isTapped = tapIndex >= 0;
  const stepNumber = tapIndex + 1;
  const isTappedLast = taps.at(-1)?.tileIndex === tileIndex;

  if (result === null) return isTapped ? { appearance: 'lit', stepNumber } : null;
  if (result !== 'missed' && isTappedLast) return { appearance: result };
  if (result === 'correct') return isTapped ? { appearance: 'repeated', stepNumber } : null;

  const failedStepIndex = result === 'incorrect' ? taps.length - 1 : taps.length;
  const isExpected = tileIndexes[failedStepIndex] === tileIndex;
  return isExpected ? { appearance: 'missed', stepNumber: failedStepIndex + 1 } : null;
}
