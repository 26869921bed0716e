import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { NO_TRIAL_INDEX, type TrialClock } from '../useTrialClock';

/** Returns the index of the trial presented last before the latest pause, or NO_TRIAL_INDEX. */
export function useInterruptedIndex(
  { trialIndex }: TrialClock,
  isRunning: boolean,
): SharedValue<number> {
  const interruptedIndex = useSharedValue(NO_TRIAL_INDEX);

  useEffect(() => {
    if (!isRunning) interruptedIndex.set(trialIndex.get());
  }, [interruptedIndex, isRunning, trialIndex]);

  return interruptedIndex;
}
