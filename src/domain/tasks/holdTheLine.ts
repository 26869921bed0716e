import { countWhere } from '@/core/array';
import { createRandom } from '@/core/random';

import { isTrialInterrupted } from './interruption';
import { matchTouches, type GradedTrial } from './matching';
import { hasPauseBetween, type TaskRecording, type TouchSample } from './recording';
import { drawFlags, drawJitters, type ScheduledTrial } from './schedule';
import { DRILL_DURATION_MS, type LevelParameters } from '../practice/levels';

const TRIAL_COUNT = 20;
const TARGET_RATE = 0.4;
const MEAN_INTERVAL_MS = 2750;
const INTERVAL_JITTER_MS = 750;

/** The time allowed after a pause to put the finger back on the pad. */
const RESUME_GRACE_MS = 1500;

export interface HoldTheLineTrial extends ScheduledTrial {
  /** The line breaks in a target and bends in a decoy. */
  stimulusType: 'target' | 'decoy';
}

export interface GradedHoldTheLineTrial extends GradedTrial<HoldTheLineTrial> {
  /** Whether the finger was on the pad at the onset. */
  wasHeld: boolean;
}

export function createHoldTheLineSchedule(
  seed: number,
  { windowMs }: LevelParameters<'holdTheLine'>,
): HoldTheLineTrial[] {
  const random = createRandom(seed);
  const targetFlags = drawFlags(random, TRIAL_COUNT, TRIAL_COUNT * TARGET_RATE);
  const jitters = drawJitters(random, TRIAL_COUNT - 1, INTERVAL_JITTER_MS);
  // Centring the trials in the drill leaves time to press the pad before the first one.
  let nextOnsetMs = (DRILL_DURATION_MS - jitters.length * MEAN_INTERVAL_MS) / 2;

  return targetFlags.map((isTarget, index) => {
    const onsetMs = nextOnsetMs;
    nextOnsetMs += MEAN_INTERVAL_MS + (jitters[index] ?? 0);
    return { stimulusType: isTarget ? 'target' : 'decoy', onsetMs, windowMs };
  });
}

function countTouchesBefore(touches: readonly TouchSample[], timestamp: number): number {
  return countWhere(touches, (touch) => touch.timestamp < timestamp);
}

/**
 * The timed response is the release, so `recording.touches` holds the releases of the pad. Each one
 * follows the item of `presses` at the same index.
 *
 * An interrupted trial is omitted even after a release, because both the pause button and a system
 * interruption take the finger off the pad first.
 */
export function gradeHoldTheLine(
  trials: readonly HoldTheLineTrial[],
  recording: TaskRecording,
  presses: readonly TouchSample[],
): GradedHoldTheLineTrial[] {
  return matchTouches(trials, recording).flatMap(({ trial, presentation, touches: [release] }) => {
    const { timestamp } = presentation;
    const wasHeld =
      countTouchesBefore(presses, timestamp) > countTouchesBefore(recording.touches, timestamp);
    const isInGracePeriod = hasPauseBetween(recording, timestamp - RESUME_GRACE_MS, timestamp);
    if (isTrialInterrupted(trial, recording) || (isInGracePeriod && !wasHeld)) return [];

    const isTarget = trial.stimulusType === 'target';
    const correct = wasHeld && isTarget === (release !== undefined);
    return { trial, presentation, response: wasHeld ? release : undefined, correct, wasHeld };
  });
}
