import { useEffect } from 'react';
import { useDerivedValue, useSharedValue, type DerivedValue } from 'react-native-reanimated';

import type { ScheduledTrial } from '@/domain/tasks/schedule';

import { NO_TRIAL_INDEX, type TrialClock } from '../useTrialClock';

/**
 * Returns the trial whose window is open, in a task that continues after a pause. An interrupted
 * trial is not graded, so the rest of it is not drawn either.
 */
export function useUninterruptedTrial<Trial extends ScheduledTrial>(
  trials: readonly Trial[],
  { trialIndex, trialElapsedMs }: TrialClock,
  isRunning: boolean,
): DerivedValue<Trial | undefined> {
  const interruptedIndex = useSharedValue(NO_TRIAL_INDEX);

  useEffect(() => {
    if (!isRunning) interruptedIndex.set(trialIndex.get());
  }, [interruptedIndex, isRunning, trialIndex]);

  return useDerivedValue(() => {
    const trial = trials[trialIndex.get()];
    const isInterrupted = interruptedIndex.get() === trialIndex.get();
    return trial && !isInterrupted && trialElapsedMs.get() < trial.windowMs ? trial : undefined;
  });
}
