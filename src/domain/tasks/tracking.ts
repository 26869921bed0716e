import { createRange, getItemAt } from '@/core/array';
import { findNearestIndex, type Point } from '@/core/math';
import { createRandom } from '@/core/random';

import type { TrialEvent } from '../trial';
import { createDotPaths, type DotPath, type MotionParameters } from './trackingMotion';

const PICK_RADIUS_PT = 32;

export interface TrackingParameters extends MotionParameters {
  roundCount: number;
  targetCount: number;
  cueMs: number;
  /** The longest time allowed for picking. */
  pickMs: number;
  revealMs: number;
  /** Adds unused picking time to the reveal, so that every round has the same length. */
  hasFixedRoundLength: boolean;
}

export interface TrackingRound {
  paths: readonly DotPath[];
  targetIndexes: readonly number[];
}

export interface DotPick {
  dotIndex: number;
  /** Time from the start of picking. */
  responseMs: number;
}

export type TrackingPhase = 'cue' | 'motion' | 'pick' | 'reveal' | 'ended';

export function createTrackingRound(seed: number, parameters: TrackingParameters): TrackingRound {
  const random = createRandom(seed);
  const dotIndexes = random.shuffleItems(createRange(parameters.dotCount));
  return {
    targetIndexes: dotIndexes.slice(0, parameters.targetCount),
    paths: createDotPaths(random, parameters),
  };
}

/** Returns when each phase starts in a round whose picking time is used in full. */
export function getPhaseStarts(parameters: TrackingParameters): Record<TrackingPhase, number> {
  'worklet';
  const motion = parameters.cueMs;
  const pick = motion + parameters.motionMs;
  const reveal = pick + parameters.pickMs;
  return { cue: 0, motion, pick, reveal, ended: reveal + parameters.revealMs };
}

export function getTrackingPhase(parameters: TrackingParameters, elapsedMs: number): TrackingPhase {
  'worklet';
  const starts = getPhaseStarts(parameters);
  if (elapsedMs < starts.motion) return 'cue';
  if (elapsedMs < starts.pick) return 'motion';
  if (elapsedMs < starts.reveal) return 'pick';
  return elapsedMs < starts.ended ? 'reveal' : 'ended';
}

/** Returns the index of the resting dot nearest to `pointPt`, or null if none is within reach. */
export function findNearestDot(
  round: TrackingRound,
  pointPt: Point,
  arenaSizePt: number,
): number | null {
  const centers = round.paths.map((path) => {
    const { x, y } = getItemAt(path, path.length - 1);
    return { x: x * arenaSizePt, y: y * arenaSizePt };
  });
  return findNearestIndex(centers, pointPt, PICK_RADIUS_PT);
}

/** Adds `pick`, or removes the earlier pick of the same dot. */
export function togglePick(picks: readonly DotPick[], pick: DotPick): DotPick[] {
  const otherPicks = picks.filter(({ dotIndex }) => dotIndex !== pick.dotIndex);
  return otherPicks.length < picks.length ? otherPicks : [...picks, pick];
}

/** Returns one event for each target. `onsetMs` is the start of picking. */
export function gradeTrackingRound(
  { targetIndexes }: TrackingRound,
  picks: readonly DotPick[],
  onsetMs: number,
): TrialEvent[] {
  return targetIndexes.map((_, pickIndex) => {
    const pick = picks[pickIndex];
    return {
      task: 'tracking',
      stimulusType: 'target',
      onsetMs: Math.round(onsetMs),
      responseMs: pick ? Math.round(pick.responseMs) : null,
      correct: pick !== undefined && targetIndexes.includes(pick.dotIndex),
    };
  });
}
