import { mean, sum } from 'simple-statistics';

import { countWhere } from '@/core/array';
import { getRatio } from '@/core/math';

import { getCorrectResponseTimes, getResponseTimes, type TrialEvent } from '../trial';
import { applyDrillRun, type DrillProgress } from './progress';
import type { DrillRun } from './records';

/**
 * Rounding keeps an accuracy of exactly 85% from being stored as 0.8499999999999999. With fewer
 * decimals, a true 84.997% would reach the threshold.
 */
const ACCURACY_DECIMALS = 6;

function roundAccuracy(accuracy: number): number {
  return Number(accuracy.toFixed(ACCURACY_DECIMALS));
}

function getCorrectRate(trials: readonly TrialEvent[]): number {
  const correctCount = countWhere(trials, (trial) => trial.correct);
  return getRatio(correctCount, trials.length);
}

/**
 * In every drill a non-target has the stimulus type `decoy`. With decoys, accuracy is the mean of
 * the hit rate and the correct-rejection rate, so that neither idling nor tapping everything passes.
 */
export function getDrillAccuracy(trials: readonly TrialEvent[]): number {
  const decoyTrials = trials.filter((trial) => trial.stimulusType === 'decoy');
  const hitRate = getCorrectRate(trials.filter((trial) => trial.stimulusType !== 'decoy'));
  const accuracy = decoyTrials.length === 0 ? hitRate : (hitRate + getCorrectRate(decoyTrials)) / 2;
  return roundAccuracy(accuracy);
}

/** Returns 0 without `runs`. */
export function getMeanAccuracy(runs: readonly DrillRun[]): number {
  return roundAccuracy(getRatio(sum(runs.map((run) => run.accuracy)), runs.length));
}

/** Summarises `trials`, played at the level in `progress`. */
export function createDrillRun(progress: DrillProgress, trials: readonly TrialEvent[]): DrillRun {
  const { drillId, level } = progress;
  const accuracy = getDrillAccuracy(trials);
  // A Metronome trial's responseMs is its timing error, which counts outside the tolerance too.
  const responseTimes =
    drillId === 'metronome' ? getResponseTimes(trials) : getCorrectResponseTimes(trials);

  return {
    drillId,
    accuracy,
    meanResponseMs: responseTimes.length === 0 ? null : Math.round(mean(responseTimes)),
    errorCount: countWhere(trials, (trial) => trial.responseMs !== null && !trial.correct),
    levelBefore: level,
    levelAfter: applyDrillRun(progress, accuracy).level,
  };
}
