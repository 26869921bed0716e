import { useState, type ReactNode } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { getLevelParameters } from '@/domain/practice/levels';
import type { TouchSample } from '@/domain/tasks/recording';
import {
  createWaitSchedule,
  getTrialIndex,
  gradeWait,
  PHASES_PER_TRIAL,
} from '@/domain/tasks/wait';
import { createTiming } from '@/theme/motion';

import { ResponseTimeReadout } from './ResponseTimeReadout';
import { CORE_SIZE, WaitStimulus } from './WaitStimulus';
import { FeedbackBadge } from '../../FeedbackBadge';
import { FeedbackRipple } from '../../FeedbackRipple';
import type { DrillProps } from '../../task';
import { TaskHint } from '../../TaskHint';
import { TouchSurface } from '../../TouchSurface';
import { useTapTask } from '../../useTapTask';
import { SuccessRow } from '../SuccessRow';

/** Stays readable for most of its duration, and ends before the earliest next light. */
const READOUT_TIMING = createTiming(1300, Easing.in(Easing.exp));

export function WaitTask({ level, seed, size, ...taskProps }: DrillProps): ReactNode {
  const [phases] = useState(() => createWaitSchedule(seed, getLevelParameters('wait', level)));
  const { clock, feedback, answeredTrialIndex, handleTouch } = useTapTask({
    ...taskProps,
    taskId: 'wait',
    trials: phases,
    gradeTrials: (recording) => gradeWait(phases, recording),
    hasFeedback: true,
  });
  const correctIndexes = useSharedValue<number[]>([]);
  const responseMs = useSharedValue(0);
  const readoutOpacity = useSharedValue(0);

  function handleTap(touch: TouchSample): void {
    const graded = handleTouch(touch);
    if (!graded) return;
    if (!graded.correct) {
      readoutOpacity.set(0);
      return;
    }
    const { trialIndex: phaseIndex, timestamp } = graded.presentation;
    correctIndexes.set((indexes) => [...indexes, getTrialIndex(phaseIndex)]);
    responseMs.set(Math.round(touch.timestamp - timestamp));
    readoutOpacity.set(1);
    readoutOpacity.set(withTiming(0, READOUT_TIMING));
  }

  const badgeTop = size.height / 2 + CORE_SIZE * 1.1;
  return (
    <TouchSurface onTouchDown={handleTap}>
      <SuccessRow
        trialCount={phases.length / PHASES_PER_TRIAL}
        correctIndexes={correctIndexes}
        color="responseControl"
        markSize={{ width: 8, height: 8 }}
      />
      <FeedbackRipple feedback={feedback} size={CORE_SIZE * 1.2} />
      <WaitStimulus phases={phases} clock={clock} answeredPhaseIndex={answeredTrialIndex} />
      <ResponseTimeReadout responseMs={responseMs} opacity={readoutOpacity} />
      <FeedbackBadge feedback={feedback} kind="correct" label="Well timed" top={badgeTop} />
      <FeedbackBadge feedback={feedback} kind="incorrect" label="False start" top={badgeTop} />
      <FeedbackBadge feedback={feedback} kind="missed" label="Too slow" top={badgeTop} />
      <TaskHint>Wait for the light, then tap</TaskHint>
    </TouchSurface>
  );
}
