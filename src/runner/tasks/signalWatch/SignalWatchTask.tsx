import { useState, type ReactNode } from 'react';

import type { TaskOutcome } from '@/domain/tasks/recording';
import { gradeSignalWatch, type SignalWatchTrial } from '@/domain/tasks/signalWatch';

import { RING_SIZE, RingStimulus } from './RingStimulus';
import { FeedbackBadge } from '../../FeedbackBadge';
import { FeedbackRipple } from '../../FeedbackRipple';
import type { TaskProps } from '../../task';
import { TaskHint } from '../../TaskHint';
import { TouchSurface } from '../../TouchSurface';
import { useTapTask } from '../../useTapTask';

interface SignalWatchTaskProps extends TaskProps {
  /** Called once, when the task mounts. */
  createSchedule: () => SignalWatchTrial[];
  hasFeedback: boolean;
  onPause?: (outcome: TaskOutcome) => void;
}

export function SignalWatchTask({
  createSchedule,
  size,
  ...taskProps
}: SignalWatchTaskProps): ReactNode {
  const [trials] = useState(createSchedule);
  const { clock, feedback, handleTouch } = useTapTask({
    ...taskProps,
    taskId: 'signal',
    trials,
    gradeTrials: (recording) => gradeSignalWatch(trials, recording),
  });
  const gapSizes = [...new Set(trials.map((trial) => trial.gapDegrees))];
  const badgeTop = size.height / 2 + RING_SIZE * 0.85;

  return (
    <TouchSurface onTouchDown={handleTouch}>
      <FeedbackRipple feedback={feedback} size={RING_SIZE} />
      {gapSizes.map((gapDegrees) => (
        <RingStimulus key={gapDegrees} gapDegrees={gapDegrees} trials={trials} clock={clock} />
      ))}
      <FeedbackBadge feedback={feedback} kind="correct" label="Caught" top={badgeTop} />
      <FeedbackBadge feedback={feedback} kind="incorrect" label="It had a gap" top={badgeTop} />
      <FeedbackBadge feedback={feedback} kind="missed" label="Missed one" top={badgeTop} />
      <TaskHint>Tap anywhere when the ring is closed</TaskHint>
    </TouchSurface>
  );
}
