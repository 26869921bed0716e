import { useDerivedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';

import type { ScheduledTrial } from '@/domain/tasks/schedule';

import type { TrialClock } from '../useTrialClock';

/** Returns the trial whose window is open, unless it is the one at `excludedIndex`. */
export function useOpenTrial<Trial extends ScheduledTrial>(
  trials: readonly Trial[],
  { trialIndex, trialElapsedMs }: TrialClock,
  excludedIndex: SharedValue<number>,
): DerivedValue<Trial | undefined> {
  return useDerivedValue(() => {
    const trial = trials[trialIndex.get()];
    const isExcluded = excludedIndex.get() === trialIndex.get();
    return trial && !isExcluded && trialElapsedMs.get() < trial.windowMs ? trial : undefined;
  });
}
