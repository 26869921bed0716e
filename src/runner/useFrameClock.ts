import { useCallback, useEffect } from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';

import type { FrameSample } from '@/domain/tasks/recording';

/** A longer stall delays the schedule, so that no trial is skipped. */
const MAX_FRAME_STEP_MS = 250;

interface FrameClock {
  /** Position in the schedule. Set it to seek. */
  elapsedMs: SharedValue<number>;
  /** Unpaused time since the first frame. */
  activeMs: SharedValue<number>;
}

/** Advances on the UI thread while `isRunning`. `onFrame` must be a memoized worklet. */
export function useFrameClock(
  isRunning: boolean,
  onFrame?: (frame: FrameSample, isResume: boolean) => void,
): FrameClock {
  const elapsedMs = useSharedValue(0);
  const activeMs = useSharedValue(0);

  const advanceClock = useCallback(
    ({ timestamp, timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const stepMs = timeSincePreviousFrame ?? 0;
      const frame = {
        timestamp,
        elapsedMs: elapsedMs.get() + Math.min(stepMs, MAX_FRAME_STEP_MS),
        activeMs: activeMs.get() + stepMs,
      };
      onFrame?.(frame, timeSincePreviousFrame === null && frame.activeMs > 0);
      activeMs.set(frame.activeMs);
      elapsedMs.set(frame.elapsedMs);
    },
    [activeMs, elapsedMs, onFrame],
  );
  const frameCallback = useFrameCallback(advanceClock, false);

  useEffect(() => {
    frameCallback.setActive(isRunning);
  }, [frameCallback, isRunning]);

  return { elapsedMs, activeMs };
}
