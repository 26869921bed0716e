import type { DerivedValue } from 'react-native-reanimated';

import type { ScheduledTrial } from '@/domain/tasks/schedule';

import { useInterruptedIndex } from './useInterruptedIndex';
import { useOpenTrial } from './useOpenTrial';
import type { TrialClock } from '../useTrialClock';

/**
 * Returns the trial whose window is open, in a task that continues after a pause. An interrupted
 * trial is not graded, so the rest of it is not drawn either.
 */
export function useUninterruptedTrial<Trial extends ScheduledTrial>(
  trials: readonly Trial[],
  clock: TrialClock,
  isRunning: boolean,
): DerivedValue<Trial | undefined> {
  return useOpenTrial(trials, clock, useInterruptedIndex(clock, isRunning));
}
