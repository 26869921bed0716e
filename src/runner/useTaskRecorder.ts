import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { rewindToUnansweredTrial } from '@/domain/tasks/interruption';
import {
  addPresentation,
  addResume,
  addTouch,
  discardFromTrial,
  EMPTY_RECORDING,
  type TaskRecording,
  type TouchSample,
} from '@/domain/tasks/recording';
import { getWindowEndMs, type ScheduledTrial } from '@/domain/tasks/schedule';
import { useStableCallback } from '@/hooks/useStableCallback';

import type { TaskProps } from './task';
import { NO_TRIAL_INDEX, useTrialClock, type TrialClock } from './useTrialClock';

/** Lets a touch that was made in the last window reach the JS thread before grading. */
const GRADING_DELAY_MS = 300;

interface TaskRecorderOptions extends Pick<TaskProps, 'isRunning' | 'progress'> {
  /** Must keep its identity between renders. */
  trials: readonly ScheduledTrial[];
  /** The end of the last window by default. */
  durationMs?: number;
  /** With it, a pause repeats an unanswered trial. Without it, the task continues where it was. */
  isTrialAnswered?: (recording: TaskRecording, trialIndex: number) => boolean;
  /** Called once for each trial, when its window has closed. */
  onWindowEnd?: (recording: TaskRecording, trialIndex: number) => void;
  onPause?: (recording: TaskRecording) => void;
  onEnd: (recording: TaskRecording) => void;
}

interface TaskRecorder {
  clock: TrialClock;
  /** Returns the recording that includes `touch`. */
  recordTouch: (touch: TouchSample) => TaskRecording;
}

/** Plays the schedule of a fixed-pace task and records it, without a React render. */
export function useTaskRecorder(options: TaskRecorderOptions): TaskRecorder {
  const { trials, isRunning, progress, isTrialAnswered } = options;
  const recordingRef = useRef(EMPTY_RECORDING);
  const endedWindowCountRef = useRef(0);
  const windowEndsMs = useMemo(() => trials.map(getWindowEndMs), [trials]);
  const durationMs = options.durationMs ?? Math.max(...windowEndsMs);

  const clock = useTrialClock({
    trials,
    isRunning,
    onPresent(presentation) {
      recordingRef.current = addPresentation(recordingRef.current, presentation);
    },
    onResume(frame) {
      recordingRef.current = addResume(recordingRef.current, frame);
    },
  });
  const { elapsedMs } = clock;

  useAnimatedReaction(
    () => elapsedMs.get() / durationMs,
    (ratio) => progress.set(ratio),
  );

  const reportEndedWindows = useStableCallback((endedWindowCount: number) => {
    while (endedWindowCountRef.current < endedWindowCount) {
      options.onWindowEnd?.(recordingRef.current, endedWindowCountRef.current);
      endedWindowCountRef.current += 1;
    }
  });
  useAnimatedReaction(
    () => {
      const nowMs = elapsedMs.get();
      return windowEndsMs.findLastIndex((endMs) => endMs <= nowMs) + 1;
    },
    (count, previousCount) => {
      if (count !== previousCount) scheduleOnRN(reportEndedWindows, count);
    },
  );

  const reportEnd = useStableCallback(() => options.onEnd(recordingRef.current));
  useAnimatedReaction(
    () => elapsedMs.get() >= durationMs + GRADING_DELAY_MS,
    (hasEnded, hadEnded) => {
      if (hasEnded && !hadEnded) scheduleOnRN(reportEnd);
    },
  );

  const onStop = useEffectEvent(() => {
    if (recordingRef.current.presentations.length === 0) return;
    if (isTrialAnswered) {
      const trialIndex = clock.trialIndex.get();
      const isAnswered =
        trialIndex === NO_TRIAL_INDEX || isTrialAnswered(recordingRef.current, trialIndex);
      const position = rewindToUnansweredTrial(trials, clock.getPosition(), isAnswered);
      clock.seekTo(position);
      recordingRef.current = discardFromTrial(recordingRef.current, position.nextTrialIndex);
    }
    options.onPause?.(recordingRef.current);
  });
  useEffect(() => {
    if (!isRunning) onStop();
  }, [isRunning]);

  function recordTouch(touch: TouchSample): TaskRecording {
    recordingRef.current = addTouch(recordingRef.current, touch);
    return recordingRef.current;
  }

  return { clock, recordTouch };
}
