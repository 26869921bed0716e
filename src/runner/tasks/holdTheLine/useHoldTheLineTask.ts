import { useRef } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { playHaptic } from '@/components/haptics';
import { DRILL_DURATION_MS } from '@/domain/practice/levels';
import {
  gradeHoldTheLine,
  type GradedHoldTheLineTrial,
  type HoldTheLineTrial,
} from '@/domain/tasks/holdTheLine';
import { toTaskOutcome } from '@/domain/tasks/matching';
import type { TaskRecording, TouchSample } from '@/domain/tasks/recording';
import { createTiming } from '@/theme/motion';

import type { TaskProps } from '../../task';
import { useFeedback, type Feedback } from '../../useFeedback';
import { useTaskRecorder } from '../../useTaskRecorder';
import type { TrialClock } from '../../useTrialClock';

const HOLD_TIMING = createTiming(120);

interface HoldTheLineTaskState {
  clock: TrialClock;
  /** 1 while the pad is held and 0 while it is not, with a short fade between. */
  holdProgress: SharedValue<number>;
  correctIndexes: SharedValue<number[]>;
  /** Shown at a release that answers a trial. */
  releaseFeedback: Feedback;
  /** Shown when a window ends without such a release. */
  windowEndFeedback: Feedback;
  handlePress: (touch: TouchSample) => void;
  handleRelease: (touch: TouchSample) => void;
}

export function useHoldTheLineTask(
  trials: readonly HoldTheLineTrial[],
  { isRunning, progress, onFinish }: Omit<TaskProps, 'size'>,
): HoldTheLineTaskState {
  const pressesRef = useRef<TouchSample[]>([]);
  const isHeldRef = useRef(false);
  const holdProgress = useSharedValue(0);
  const correctIndexes = useSharedValue<number[]>([]);
  const releaseFeedback = useFeedback();
  const windowEndFeedback = useFeedback();

  function gradeTrials(recording: TaskRecording): GradedHoldTheLineTrial[] {
    return gradeHoldTheLine(trials, recording, pressesRef.current);
  }

  function showResult(feedback: Feedback, graded: GradedHoldTheLineTrial): void {
    if (graded.correct) {
      feedback.showFeedback('correct');
      correctIndexes.set((indexes) => [...indexes, graded.presentation.trialIndex]);
    } else {
      feedback.showFeedback(graded.wasHeld && !graded.response ? 'missed' : 'incorrect');
    }
  }

  const { clock, recordTouch } = useTaskRecorder({
    trials,
    durationMs: DRILL_DURATION_MS,
    isRunning,
    progress,
    onWindowEnd(recording, trialIndex) {
      const graded = gradeTrials(recording).find(
        ({ presentation }) => presentation.trialIndex === trialIndex,
      );
      if (graded && !graded.response) showResult(windowEndFeedback, graded);
    },
    onEnd: (recording) => onFinish(toTaskOutcome('holdTheLine', gradeTrials(recording))),
  });

  function setIsHeld(isHeld: boolean): void {
    isHeldRef.current = isHeld;
    holdProgress.set(withTiming(isHeld ? 1 : 0, HOLD_TIMING));
  }

  function handlePress(touch: TouchSample): void {
    if (isHeldRef.current) return;
    setIsHeld(true);
    pressesRef.current.push(touch);
    playHaptic('selection');
  }

  function handleRelease(touch: TouchSample): void {
    if (!isHeldRef.current) return;
    setIsHeld(false);
    const graded = gradeTrials(recordTouch(touch)).find(({ response }) => response === touch);
    if (graded) showResult(releaseFeedback, graded);
  }

  return {
    clock,
    holdProgress,
    correctIndexes,
    releaseFeedback,
    windowEndFeedback,
    handlePress,
    handleRelease,
  };
}
