import { countWhere, createRange } from '@/core/array';

import type { TrialEvent } from '../trial';
import { CELL_COUNT, CELL_SYMBOLS, type ChallengeResult } from './records';
import { TRIALS_PER_CELL } from './schedule';

function getCellSymbol(cellTrials: readonly TrialEvent[]): string {
  if (cellTrials.some((trial) => trial.stimulusType === 'decoy' && !trial.correct)) {
    return CELL_SYMBOLS.falseTap;
  }
  const isAllCorrect = countWhere(cellTrials, (trial) => trial.correct) === TRIALS_PER_CELL;
  return isAllCorrect ? CELL_SYMBOLS.hit : CELL_SYMBOLS.miss;
}

/** Grades the `trials` played so far, in order. A cell that was not played to its end is a miss. */
export function gradeChallenge(seed: number, trials: readonly TrialEvent[]): ChallengeResult {
  const symbols = createRange(CELL_COUNT).map((cellIndex) =>
    getCellSymbol(trials.slice(cellIndex * TRIALS_PER_CELL, (cellIndex + 1) * TRIALS_PER_CELL)),
  );
  return {
    seed,
    grid: symbols.join(''),
    hits: countWhere(symbols, (symbol) => symbol === CELL_SYMBOLS.hit),
    falseTaps: countWhere(symbols, (symbol) => symbol === CELL_SYMBOLS.falseTap),
  };
}

export function formatShareText(dateKey: string, { grid, hits }: ChallengeResult): string {
  return `Fovea daily ${dateKey}\n${grid} ${hits}/${CELL_COUNT}`;
}
