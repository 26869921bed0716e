import { createRandom } from '@/core/random';

import { matchTouches, type GradedTrial } from './matching';
import type { TaskRecording } from './recording';
import { drawJitters, type ScheduledTrial } from './schedule';
import { DRILL_DURATION_MS, type LevelParameters } from '../practice/levels';

export const PHASES_PER_TRIAL = 2;

const MIN_WAIT_MS = 1500;

/** Touches are ignored for this long before a wait, so a slow tap is not also a false start. */
const INTER_TRIAL_INTERVAL_MS = 500;

/** A trial is scheduled as two phases, so that the onset of each is recorded. */
export interface WaitPhase extends ScheduledTrial {
  /** The light is off in `wait` and on in the `target` that follows it. */
  stimulusType: 'wait' | 'target';
}

export function getTrialIndex(phaseIndex: number): number {
  'worklet';
  return Math.floor(phaseIndex / PHASES_PER_TRIAL);
}

export function createWaitSchedule(
  seed: number,
  { maxWaitMs, windowMs }: LevelParameters<'wait'>,
): WaitPhase[] {
  const fixedMs = INTER_TRIAL_INTERVAL_MS + windowMs;
  const trialCount = Math.round(DRILL_DURATION_MS / (fixedMs + (MIN_WAIT_MS + maxWaitMs) / 2));
  const meanWaitMs = Math.floor(DRILL_DURATION_MS / trialCount) - fixedMs;
  const maxJitterMs = Math.min(meanWaitMs - MIN_WAIT_MS, maxWaitMs - meanWaitMs);
  let trialStartMs = DRILL_DURATION_MS % trialCount;

  return drawJitters(createRandom(seed), trialCount, maxJitterMs).flatMap((jitterMs) => {
    const onsetMs = trialStartMs + INTER_TRIAL_INTERVAL_MS;
    const waitMs = meanWaitMs + jitterMs;
    trialStartMs += fixedMs + waitMs;
    return [
      { stimulusType: 'wait', onsetMs, windowMs: waitMs },
      { stimulusType: 'target', onsetMs: onsetMs + waitMs, windowMs },
    ];
  });
}

/**
 * Returns the phase that decided each trial: its wait after a false start, otherwise its target. A
 * false start is therefore timed from the start of the wait, and is never negative.
 */
export function gradeWait(
  phases: readonly WaitPhase[],
  recording: TaskRecording,
): GradedTrial<WaitPhase>[] {
  const windows = matchTouches(phases, recording);

  return windows.flatMap(({ trial, presentation }, index) => {
    if (trial.stimulusType !== 'wait') return [];
    const target = windows[index + 1];
    // A wait lasts until its light comes on, even across a pause.
    const endTimestamp = target?.presentation.timestamp ?? Infinity;
    const falseStart = recording.touches.find(
      ({ timestamp }) => timestamp >= presentation.timestamp && timestamp < endTimestamp,
    );
    if (falseStart) return { trial, presentation, response: falseStart, correct: false };
    if (!target) return [];

    const [response] = target.touches;
    const correct = response !== undefined;
    return { trial: target.trial, presentation: target.presentation, response, correct };
  });
}
