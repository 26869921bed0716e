import { createRange, getItemAt } from '@/core/array';
import type { Point, Size } from '@/core/math';
import { createRandom, type Random } from '@/core/random';

import { matchTouches, type GradedTrial } from './matching';
import { isInPadArea } from './padArea';
import type { TaskRecording } from './recording';
import { countFittingTrials, drawJitters, getLongestRun, type ScheduledTrial } from './schedule';

const MEAN_FIXATION_MS = 400;
const FIXATION_JITTER_MS = 100;
const MAX_DIRECTION_RUN = 4;

const DIRECTIONS = ['left', 'right'] as const;

export type Direction = (typeof DIRECTIONS)[number];

export interface InterferenceCondition {
  stimulusType: 'congruent' | 'incongruent';
  /** Where the middle arrow points. */
  direction: Direction;
}

export const INTERFERENCE_CONDITIONS: readonly InterferenceCondition[] = [
  { stimulusType: 'congruent', direction: 'left' },
  { stimulusType: 'incongruent', direction: 'right' },
  { stimulusType: 'incongruent', direction: 'left' },
  { stimulusType: 'congruent', direction: 'right' },
];

export interface InterferenceParameters {
  durationMs: number;
  windowMs: number;
  /** Distance of the row above or below the centre. */
  offsetPt: number;
}

export interface InterferenceTrial extends ScheduledTrial, InterferenceCondition {
  /** Negative above the centre. */
  offsetPt: number;
}

function drawConditions(random: Random, trialCount: number): InterferenceCondition[] {
  const conditions = random.shuffleItems(
    createRange(trialCount).map((index) =>
      getItemAt(INTERFERENCE_CONDITIONS, index % INTERFERENCE_CONDITIONS.length),
    ),
  );
  const isAccepted = DIRECTIONS.every(
    (direction) =>
      getLongestRun(conditions, (condition) => condition.direction === direction) <=
      MAX_DIRECTION_RUN,
  );
  return isAccepted ? conditions : drawConditions(random, trialCount);
}

export function createInterferenceSchedule(
  seed: number,
  { durationMs, windowMs, offsetPt }: InterferenceParameters,
): InterferenceTrial[] {
  const random = createRandom(seed);
  const intervalMs = MEAN_FIXATION_MS + windowMs;
  const trialCount = countFittingTrials(durationMs, intervalMs);
  const jitters = drawJitters(random, trialCount, FIXATION_JITTER_MS);
  let fixationStartMs = durationMs - trialCount * intervalMs;

  return drawConditions(random, trialCount).map((condition, index) => {
    const onsetMs = fixationStartMs + MEAN_FIXATION_MS + getItemAt(jitters, index);
    fixationStartMs = onsetMs + windowMs;
    return { ...condition, onsetMs, windowMs, offsetPt: random.drawItem([-offsetPt, offsetPt]) };
  });
}

/** Returns the pad under `point` in a task area of `size`, or null above the pads. */
export function findPad(point: Point, size: Size): Direction | null {
  if (!isInPadArea(point, size)) return null;
  return point.x < size.width / 2 ? 'left' : 'right';
}

export function gradeInterference(
  trials: readonly InterferenceTrial[],
  recording: TaskRecording,
  size: Size,
): GradedTrial<InterferenceTrial>[] {
  return matchTouches(trials, recording).map(({ trial, presentation, touches }) => {
    const response = touches.find((touch) => findPad(touch, size) !== null);
    const correct = response !== undefined && findPad(response, size) === trial.direction;
    return { trial, presentation, response, correct };
  });
}
