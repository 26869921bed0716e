import { getItemAt } from '@/core/array';
import { createRandom } from '@/core/random';

import { isTrialInterrupted } from './interruption';
import { matchTouches, type GradedTrial } from './matching';
import type { TaskRecording } from './recording';
import { drawFlags, type ScheduledTrial } from './schedule';
import { DRILL_DURATION_MS, type LevelParameters } from '../practice/levels';

export const ORBIT_PERIOD_MS = 6000;

const WINDOW_MS = 2000;
const TRIAL_COUNT = DRILL_DURATION_MS / WINDOW_MS;
const TARGET_COUNT = TRIAL_COUNT / 3;
const MAX_ONSET_DELAY_MS = 500;

export interface DriftTrial extends ScheduledTrial {
  /** The light drifts in a target and stays on its orbit in a decoy. */
  stimulusType: 'target' | 'decoy';
  /** Peak distance from the orbit: negative inward, and 0 for a decoy. */
  driftPt: number;
  driftMs: number;
}

export function createDriftSchedule(
  seed: number,
  { driftPt, driftMs }: LevelParameters<'drift'>,
): DriftTrial[] {
  const random = createRandom(seed);
  // The first window is always a decoy and serves as the lead-in.
  const targetFlags = [false, ...drawFlags(random, TRIAL_COUNT - 1, TARGET_COUNT)];
  const onsetsMs = targetFlags.map(
    (isTarget, index) =>
      index * WINDOW_MS + (isTarget ? random.drawInteger(0, MAX_ONSET_DELAY_MS) : 0),
  );

  return targetFlags.map((isTarget, index) => {
    const onsetMs = getItemAt(onsetsMs, index);
    // A decoy lasts until the next onset, so a touch just before a drift is a false alarm.
    const endMs = isTarget ? (index + 1) * WINDOW_MS : (onsetsMs[index + 1] ?? DRILL_DURATION_MS);
    return {
      stimulusType: isTarget ? 'target' : 'decoy',
      onsetMs,
      windowMs: endMs - onsetMs,
      driftPt: isTarget ? random.drawItem([-driftPt, driftPt]) : 0,
      driftMs,
    };
  });
}

/** Returns the light's distance from its orbit. It leaves and rejoins without a jump in velocity. */
export function getDriftOffsetPt({ driftPt, driftMs }: DriftTrial, trialElapsedMs: number): number {
  'worklet';
  if (trialElapsedMs >= driftMs) return 0;
  return driftPt * Math.sin((Math.PI * trialElapsedMs) / driftMs) ** 2;
}

/** Omits a trial that a pause interrupted before it was answered. */
export function gradeDrift(
  trials: readonly DriftTrial[],
  recording: TaskRecording,
): GradedTrial<DriftTrial>[] {
  return matchTouches(trials, recording).flatMap(({ trial, presentation, touches: [response] }) => {
    if (!response && isTrialInterrupted(trial, recording)) return [];
    const isTarget = trial.stimulusType === 'target';
    return { trial, presentation, response, correct: isTarget === (response !== undefined) };
  });
}
