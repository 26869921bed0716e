import { createRange, getItemAt } from '@/core/array';
import { findNearestIndex, type Point, type Size } from '@/core/math';
import { createRandom } from '@/core/random';

import { matchTouches, type GradedTrial } from './matching';
import type { TaskRecording } from './recording';
import { countFittingTrials, drawFlags, type ScheduledTrial } from './schedule';
import { DRILL_DURATION_MS, type LevelParameters } from '../practice/levels';

/** Time from the end of a window to the next onset. */
export const INTER_TRIAL_INTERVAL_MS = 500;

/** Distance of each shape from the centre of the task's area, on every phone. */
export const LAYOUT_RADIUS_PT = 110;

const HIT_RADIUS_PT = 56;

export interface BaitTrial extends ScheduledTrial {
  stimulusType: 'target';
  shapeCount: number;
  /** Shapes are indexed clockwise from the top. */
  targetIndex: number;
  distractorIndex: number | null;
}

export function createBaitSchedule(
  seed: number,
  { shapeCount, windowMs, distractorRate }: LevelParameters<'bait'>,
): BaitTrial[] {
  const random = createRandom(seed);
  const intervalMs = INTER_TRIAL_INTERVAL_MS + windowMs;
  const trialCount = countFittingTrials(DRILL_DURATION_MS, intervalMs);
  const firstOnsetMs = DRILL_DURATION_MS - trialCount * intervalMs + INTER_TRIAL_INTERVAL_MS;
  const distractorCount = Math.round(trialCount * distractorRate);

  return drawFlags(random, trialCount, distractorCount).map((hasDistractor, index) => {
    const shapeIndexes = random.shuffleItems(createRange(shapeCount));
    return {
      stimulusType: 'target',
      onsetMs: firstOnsetMs + index * intervalMs,
      windowMs,
      shapeCount,
      targetIndex: getItemAt(shapeIndexes, 0),
      distractorIndex: hasDistractor ? getItemAt(shapeIndexes, 1) : null,
    };
  });
}

/** Returns the centre of a shape relative to the centre of the task's area. */
export function getShapeOffset(shapeIndex: number, shapeCount: number): Point {
  'worklet';
  const angle = (2 * Math.PI * shapeIndex) / shapeCount;
  return { x: LAYOUT_RADIUS_PT * Math.sin(angle), y: -LAYOUT_RADIUS_PT * Math.cos(angle) };
}

/** Returns `point` relative to the centre of a task area of `size`. */
export function toCenterOffset(point: Point, size: Size): Point {
  return { x: point.x - size.width / 2, y: point.y - size.height / 2 };
}

/** Returns the index of the shape nearest to `offset`, or null if none is within the hit radius. */
export function findNearestShape(offset: Point, shapeCount: number): number | null {
  const centers = createRange(shapeCount).map((index) => getShapeOffset(index, shapeCount));
  return findNearestIndex(centers, offset, HIT_RADIUS_PT);
}

/** The first touch of a window is its response, also when it lands on no shape. */
export function gradeBait(
  trials: readonly BaitTrial[],
  recording: TaskRecording,
  size: Size,
): GradedTrial<BaitTrial>[] {
  return matchTouches(trials, recording).map(({ trial, presentation, touches: [response] }) => {
    const correct =
      response !== undefined &&
      findNearestShape(toCenterOffset(response, size), trial.shapeCount) === trial.targetIndex;
    return { trial, presentation, response, correct };
  });
}
