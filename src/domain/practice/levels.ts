import { interpolateLinear } from '@/core/math';

import { MAX_LEVEL, MIN_LEVEL, type DrillId } from './records';

export const DRILL_DURATION_MS = 60_000;

type LevelRange = readonly [firstLevelValue: number, lastLevelValue: number];

/** Each parameter moves in equal steps. One whose two limits are integers stays an integer. */
const LEVEL_RANGES = {
  signal: { intervalMs: [1200, 750], visibleMs: [400, 175], gapDegrees: [90, 27] },
  interference: { windowMs: [1670, 770], offsetPt: [0, 90] },
  tracking: { targetCount: [2, 4], dotCount: [8, 10], speed: [0.22, 0.58] },
  holdTheLine: { windowMs: [1170, 630], breakWidthPt: [72, 18] },
  drift: { driftPt: [30, 12], driftMs: [1200, 660] },
  bait: { shapeCount: [4, 8], windowMs: [2000, 1100], distractorRate: [0.5, 0.95] },
  wait: { maxWaitMs: [3000, 7500], windowMs: [1070, 530] },
  metronome: { darkBeatCount: [2, 6], toleranceMs: [150, 60] },
  sequence: { sequenceLength: [3, 7], stepMs: [700, 385] },
  feed: { intervalMs: [1200, 570], similarIconRate: [0, 0.45] },
} as const satisfies Record<DrillId, Record<string, LevelRange>>;

export type LevelParameters<Id extends DrillId> = Record<keyof (typeof LEVEL_RANGES)[Id], number>;

function getLevelValue(range: LevelRange, level: number): number {
  const value = interpolateLinear(...range, (level - MIN_LEVEL) / (MAX_LEVEL - MIN_LEVEL));
  return range.every(Number.isInteger) ? Math.round(value) : Math.round(value * 100) / 100;
}

export function getLevelParameters<Id extends DrillId>(
  drillId: Id,
  level: number,
): LevelParameters<Id> {
  if (!Number.isInteger(level) || level < MIN_LEVEL || level > MAX_LEVEL) {
    throw new RangeError(`level must be between ${MIN_LEVEL} and ${MAX_LEVEL}, received ${level}`);
  }
  const entries = Object.entries<LevelRange>(LEVEL_RANGES[drillId]).map(([name, range]) => [
    name,
    getLevelValue(range, level),
  ]);
  // Object.fromEntries types its keys as string; they are those of LEVEL_RANGES[drillId].
  return Object.fromEntries(entries) as LevelParameters<Id>;
}
