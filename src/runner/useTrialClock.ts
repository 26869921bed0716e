import { useCallback } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { SchedulePosition } from '@/domain/tasks/interruption';
import type { FrameSample, Presentation } from '@/domain/tasks/recording';
import type { ScheduledTrial } from '@/domain/tasks/schedule';
import { useStableCallback } from '@/hooks/useStableCallback';

import { useFrameClock } from './useFrameClock';

export const NO_TRIAL_INDEX = -1;

/** The shared values from which a task's animated styles draw each frame. */
export interface TrialClock {
  /** Position in the schedule. */
  elapsedMs: SharedValue<number>;
  /** The trial presented last; NO_TRIAL_INDEX before the first one and after a seek. */
  trialIndex: SharedValue<number>;
  /** Time since the frame that first showed that trial. */
  trialElapsedMs: SharedValue<number>;
}

interface SeekableTrialClock extends TrialClock {
  getPosition: () => SchedulePosition;
  seekTo: (position: SchedulePosition) => void;
}

interface TrialClockOptions {
  /** Must keep its identity between renders. */
  trials: readonly ScheduledTrial[];
  isRunning: boolean;
  onPresent: (presentation: Presentation) => void;
  onResume: (frame: FrameSample) => void;
}

/** Steps through `trials` on the UI thread and reports the frame that first shows each. */
export function useTrialClock(options: TrialClockOptions): SeekableTrialClock {
  const { trials, isRunning } = options;
  const onPresent = useStableCallback(options.onPresent);
  const onResume = useStableCallback(options.onResume);
  const nextTrialIndex = useSharedValue(0);
  const trialIndex = useSharedValue(NO_TRIAL_INDEX);
  const presentedAtMs = useSharedValue(0);
  const trialElapsedMs = useSharedValue(0);

  const presentDueTrial = useCallback(
    (frame: FrameSample, isResume: boolean) => {
      'worklet';
      if (isResume) scheduleOnRN(onResume, frame);
      const index = nextTrialIndex.get();
      const nextTrial = trials[index];
      if (nextTrial && frame.elapsedMs >= nextTrial.onsetMs) {
        nextTrialIndex.set(index + 1);
        trialIndex.set(index);
        presentedAtMs.set(frame.elapsedMs);
        scheduleOnRN(onPresent, { ...frame, trialIndex: index });
      }
      trialElapsedMs.set(frame.elapsedMs - presentedAtMs.get());
    },
    [nextTrialIndex, onPresent, onResume, presentedAtMs, trialElapsedMs, trialIndex, trials],
  );
  const { elapsedMs } = useFrameClock(isRunning, presentDueTrial);

  return {
    elapsedMs,
    trialIndex,
    trialElapsedMs,
    getPosition: () => ({ elapsedMs: elapsedMs.get(), nextTrialIndex: nextTrialIndex.get() }),
    seekTo(position) {
      elapsedMs.set(position.elapsedMs);
      nextTrialIndex.set(position.nextTrialIndex);
      trialIndex.set(NO_TRIAL_INDEX);
    },
  };
}
