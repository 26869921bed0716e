import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { playHaptic } from '@/components/haptics';
import type { DrillId } from '@/domain/practice/records';
import { toTaskOutcome, type GradedTrial } from '@/domain/tasks/matching';
import type { TaskOutcome, TaskRecording, TouchSample } from '@/domain/tasks/recording';
import type { ScheduledTrial } from '@/domain/tasks/schedule';

import type { TaskProps } from './task';
import { useFeedback, type Feedback } from './useFeedback';
import { useTaskRecorder } from './useTaskRecorder';
import { NO_TRIAL_INDEX, type TrialClock } from './useTrialClock';

interface TapTaskOptions<Trial> extends Omit<TaskProps, 'size'> {
  taskId: DrillId;
  /** Must keep its identity between renders. */
  trials: readonly Trial[];
  /** The one source of both live feedback and the outcome. */
  gradeTrials: (recording: TaskRecording) => GradedTrial<Trial>[];
  /** Without feedback, each touch is only acknowledged with a light haptic. */
  hasFeedback: boolean;
  /** Continues after a pause instead of repeating the unanswered trial. */
  isContinuous?: boolean;
  /** Receives the outcome so far. */
  onPause?: (outcome: TaskOutcome) => void;
}

interface TapTask<Trial> {
  clock: TrialClock;
  feedback: Feedback;
  /** The index of the trial that was answered last. */
  answeredTrialIndex: SharedValue<number>;
  /** Returns the trial that `touch` answered, if it answered one. */
  handleTouch: (touch: TouchSample) => GradedTrial<Trial> | undefined;
}

/** Runs a fixed-pace task in which each trial takes at most one touch-down as its response. */
export function useTapTask<Trial extends ScheduledTrial & { stimulusType: string }>(
  options: TapTaskOptions<Trial>,
): TapTask<Trial> {
  const { taskId, trials, isRunning, progress, gradeTrials, hasFeedback } = options;
  const feedback = useFeedback();
  const answeredTrialIndex = useSharedValue(NO_TRIAL_INDEX);

  function gradeTrial(recording: TaskRecording, index: number): GradedTrial<Trial> | undefined {
    return gradeTrials(recording).find(({ presentation }) => presentation.trialIndex === index);
  }

  function isTrialAnswered(recording: TaskRecording, trialIndex: number): boolean {
    return gradeTrial(recording, trialIndex)?.response !== undefined;
  }

  function showMiss(recording: TaskRecording, trialIndex: number): void {
    const graded = gradeTrial(recording, trialIndex);
    if (graded && !graded.response && !graded.correct) feedback.showFeedback('missed');
  }

  const { clock, recordTouch } = useTaskRecorder({
    trials,
    isRunning,
    progress,
    isTrialAnswered: options.isContinuous ? undefined : isTrialAnswered,
    onWindowEnd: hasFeedback ? showMiss : undefined,
    onPause: (recording) => options.onPause?.(toTaskOutcome(taskId, gradeTrials(recording))),
    onEnd: (recording) => options.onFinish(toTaskOutcome(taskId, gradeTrials(recording))),
  });

  function handleTouch(touch: TouchSample): GradedTrial<Trial> | undefined {
    if (!isRunning) return undefined;
    const graded = gradeTrials(recordTouch(touch)).find(({ response }) => response === touch);
    if (graded) answeredTrialIndex.set(graded.presentation.trialIndex);

    if (!hasFeedback) {
      playHaptic('tap');
    } else if (graded) {
      feedback.showFeedback(graded.correct ? 'correct' : 'incorrect');
    }
    return graded;
  }

  return { clock, feedback, answeredTrialIndex, handleTouch };
}
