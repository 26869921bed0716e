import { useState } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { clamp, type Point } from '@/core/math';
import { getLevelParameters } from '@/domain/practice/levels';
import {
  createBaitSchedule,
  findNearestShape,
  getShapeOffset,
  gradeBait,
  INTER_TRIAL_INTERVAL_MS,
  toCenterOffset,
  type BaitTrial,
} from '@/domain/tasks/bait';
import type { TouchSample } from '@/domain/tasks/recording';

import type { FeedbackOffsets } from './ShapeFeedback';
import type { DrillProps } from '../../task';
import type { Feedback } from '../../useFeedback';
import { useTapTask } from '../../useTapTask';
import { useOpenTrial } from '../useOpenTrial';

const MARK_FADE_MS = 150;

/** Nothing is marked for this long before an onset. */
const BLANK_MS = 100;

interface BaitTaskState {
  shapeCount: number;
  trialCount: number;
  /** The trial that awaits a response, if any. */
  openTrial: DerivedValue<BaitTrial | undefined>;
  feedback: Feedback;
  markOffsets: DerivedValue<FeedbackOffsets>;
  markOpacity: DerivedValue<number>;
  correctIndexes: SharedValue<number[]>;
  handleShapeTouch: (touch: TouchSample) => void;
}

export function useBaitTask({ level, seed, size, ...taskProps }: DrillProps): BaitTaskState {
  const parameters = getLevelParameters('bait', level);
  const { shapeCount, windowMs } = parameters;
  const [trials] = useState(() => createBaitSchedule(seed, parameters));
  const { clock, feedback, answeredTrialIndex, handleTouch } = useTapTask({
    ...taskProps,
    taskId: 'bait',
    trials,
    gradeTrials: (recording) => gradeBait(trials, recording, size),
    hasFeedback: true,
  });
  const { trialIndex, trialElapsedMs } = clock;
  const correctIndexes = useSharedValue<number[]>([]);
  /** The position of the latest response; null if it was correct. */
  const errorOffset = useSharedValue<Point | null>(null);

  const isAnswered = useDerivedValue(() => answeredTrialIndex.get() === trialIndex.get());
  const openTrial = useOpenTrial(trials, clock, answeredTrialIndex);
  const markOffsets = useDerivedValue((): FeedbackOffsets => {
    const trial = trials[trialIndex.get()];
    if (!trial || openTrial.get()) return {};
    const targetOffset = getShapeOffset(trial.targetIndex, shapeCount);
    if (!isAnswered.get()) return { missed: targetOffset };
    const incorrect = errorOffset.get();
    return incorrect ? { incorrect, missed: targetOffset } : { correct: targetOffset };
  });
  const markOpacity = useDerivedValue(() => {
    const remainingMs = windowMs + INTER_TRIAL_INTERVAL_MS - BLANK_MS - trialElapsedMs.get();
    return clamp(remainingMs / MARK_FADE_MS, 0, 1);
  });

  function handleShapeTouch(touch: TouchSample): void {
    const graded = handleTouch(touch);
    if (!graded) return;
    if (graded.correct) {
      errorOffset.set(null);
      correctIndexes.set((indexes) => [...indexes, graded.presentation.trialIndex]);
      return;
    }
    const touchOffset = toCenterOffset(touch, size);
    const shapeIndex = findNearestShape(touchOffset, shapeCount);
    errorOffset.set(shapeIndex === null ? touchOffset : getShapeOffset(shapeIndex, shapeCount));
  }

  return {
    shapeCount,
    trialCount: trials.length,
    openTrial,
    feedback,
    markOffsets,
    markOpacity,
    correctIndexes,
    handleShapeTouch,
  };
}
