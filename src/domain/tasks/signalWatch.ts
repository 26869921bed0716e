import { createRange, getItemAt } from '@/core/array';
import { createRandom, type Random } from '@/core/random';

import { matchTouches, type GradedTrial } from './matching';
import { hasPauseBetween, type TaskRecording } from './recording';
import {
  countFittingTrials,
  drawFlags,
  drawJitters,
  getLongestRun,
  type ScheduledTrial,
} from './schedule';
import { MIN_REACTION_TIME_MS } from '../assessment/validity';

/** Each block has the same share of decoys, so the thirds of an assessment are equally hard. */
const BLOCK_LENGTH = 30;
const DECOY_RATE = 0.3;
const MAX_DECOY_RUN = 2;

export interface SignalWatchParameters {
  durationMs: number;
  /** Mean time between onsets. */
  intervalMs: number;
  /** Largest deviation from `intervalMs`. */
  jitterMs: number;
  visibleMs: number;
  gapDegrees: number;
}

export interface SignalWatchTrial extends ScheduledTrial {
  stimulusType: 'signal' | 'decoy';
  visibleMs: number;
  /** 0 for a signal. */
  gapDegrees: number;
  rotationDegrees: number;
}

function drawDecoyFlags(random: Random, trialCount: number): boolean[] {
  const flags = createRange(Math.ceil(trialCount / BLOCK_LENGTH)).flatMap((blockIndex) => {
    const length = Math.min(BLOCK_LENGTH, trialCount - blockIndex * BLOCK_LENGTH);
    const decoyCount = Math.round(length * DECOY_RATE);
    return drawFlags(random, length, decoyCount);
  });
  const isAccepted = getLongestRun(flags, (isDecoy) => isDecoy) <= MAX_DECOY_RUN;
  return isAccepted ? flags : drawDecoyFlags(random, trialCount);
}

export function createSignalWatchSchedule(
  seed: number,
  { durationMs, intervalMs, jitterMs, visibleMs, gapDegrees }: SignalWatchParameters,
): SignalWatchTrial[] {
  const random = createRandom(seed);
  const trialCount = countFittingTrials(durationMs, intervalMs);
  const jitters = drawJitters(random, trialCount, jitterMs);
  let nextOnsetMs = durationMs - trialCount * intervalMs;

  return drawDecoyFlags(random, trialCount).map((isDecoy, index) => {
    const onsetMs = nextOnsetMs;
    const windowMs = intervalMs + getItemAt(jitters, index);
    nextOnsetMs += windowMs;
    return {
      stimulusType: isDecoy ? 'decoy' : 'signal',
      onsetMs,
      windowMs,
      visibleMs,
      gapDegrees: isDecoy ? gapDegrees : 0,
      rotationDegrees: random.drawInteger(0, 359),
    };
  });
}

export function gradeSignalWatch(
  trials: readonly SignalWatchTrial[],
  recording: TaskRecording,
): GradedTrial<SignalWatchTrial>[] {
  const windows = matchTouches(trials, recording);

  return windows.map(({ trial, presentation, touches }, index) => {
    const isSignal = trial.stimulusType === 'signal';
    const nextWindow = windows[index + 1];
    let response = touches[0];

    // A touch too early for the next ring is a slow response to this one, so it moves here.
    // Otherwise it would count as both a miss and a false tap.
    if (isSignal && !response && nextWindow?.touches[0]) {
      const { timestamp } = nextWindow.touches[0];
      const isTooEarly = timestamp - nextWindow.presentation.timestamp < MIN_REACTION_TIME_MS;
      if (isTooEarly && !hasPauseBetween(recording, presentation.timestamp, timestamp)) {
        response = nextWindow.touches.shift();
      }
    }
    return { trial, presentation, response, correct: isSignal === (response !== undefined) };
  });
}
