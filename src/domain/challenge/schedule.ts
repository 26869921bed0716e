import { createRange } from '@/core/array';
import { hashString } from '@/core/hash';
import { interpolateLinear } from '@/core/math';
import { createRandom } from '@/core/random';

import { CELL_COUNT } from './records';
import { LEAD_IN_MS } from '../tasks/schedule';
import type { SignalWatchTrial } from '../tasks/signalWatch';

export const TRIALS_PER_CELL = 2;

const DECOY_COUNT = 6;
const INTERVAL_MS = 1000;
const VISIBLE_MS = 300;
const FIRST_GAP_DEGREES = 90;
const LAST_GAP_DEGREES = 27;

/** Returns the seed of the daily challenge on `dateKey`. */
export function hashDateKey(dateKey: string): number {
  return hashString(dateKey);
}

/** Every release must return the same trials for a `seed`, so the order of draws is fixed. */
export function createChallengeSchedule(seed: number): SignalWatchTrial[] {
  const random = createRandom(seed);
  const decoyTrialIndexes = random
    .shuffleItems(createRange(CELL_COUNT))
    .slice(0, DECOY_COUNT)
    .map((cellIndex) => cellIndex * TRIALS_PER_CELL + random.drawInteger(0, TRIALS_PER_CELL - 1));

  return createRange(CELL_COUNT * TRIALS_PER_CELL).map((trialIndex) => {
    const isDecoy = decoyTrialIndexes.includes(trialIndex);
    const cellRatio = Math.floor(trialIndex / TRIALS_PER_CELL) / (CELL_COUNT - 1);
    const gapDegrees = Math.round(
      interpolateLinear(FIRST_GAP_DEGREES, LAST_GAP_DEGREES, cellRatio),
    );
    return {
      stimulusType: isDecoy ? 'decoy' : 'signal',
      onsetMs: LEAD_IN_MS + trialIndex * INTERVAL_MS,
      windowMs: INTERVAL_MS,
      visibleMs: VISIBLE_MS,
      gapDegrees: isDecoy ? gapDegrees : 0,
      rotationDegrees: random.drawInteger(0, 359),
    };
  });
}
