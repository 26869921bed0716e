import { useState, type ReactNode } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { getLevelParameters } from '@/domain/practice/levels';
import { createDriftSchedule, gradeDrift } from '@/domain/tasks/drift';
import type { TouchSample } from '@/domain/tasks/recording';

import { Constellation } from './Constellation';
import { Orbit, ORBIT_RADIUS } from './Orbit';
import { OrbitingLight } from './OrbitingLight';
import { FeedbackBadge } from '../../FeedbackBadge';
import { FeedbackRipple } from '../../FeedbackRipple';
import type { DrillProps } from '../../task';
import { TaskHint } from '../../TaskHint';
import { TouchSurface } from '../../TouchSurface';
import { useTapTask } from '../../useTapTask';
import { Glow } from '../Glow';
import { useUninterruptedTrial } from '../useUninterruptedTrial';

/** Below the centre, clear of the light at its widest outward drift. */
const BADGE_OFFSET = ORBIT_RADIUS + 44;

export function DriftTask({ level, seed, size, ...taskProps }: DrillProps): ReactNode {
  const [trials] = useState(() => createDriftSchedule(seed, getLevelParameters('drift', level)));
  const { clock, feedback, handleTouch } = useTapTask({
    ...taskProps,
    taskId: 'drift',
    trials,
    gradeTrials: (recording) => gradeDrift(trials, recording),
    hasFeedback: true,
    isContinuous: true,
  });
  const openTrial = useUninterruptedTrial(trials, clock, taskProps.isRunning);
  const starIndexes = useSharedValue<number[]>([]);

  function handleTap(touch: TouchSample): void {
    if (handleTouch(touch)?.correct) starIndexes.set((indexes) => [...indexes, indexes.length]);
  }

  const badgeTop = size.height / 2 + BADGE_OFFSET;
  return (
    <TouchSurface onTouchDown={handleTap}>
      <Glow color="sustained" width={ORBIT_RADIUS * 3.5} opacity={0.12} />
      <FeedbackRipple feedback={feedback} size={ORBIT_RADIUS * 1.25} />
      <Constellation starIndexes={starIndexes} rotationDegrees={seed % 360} />
      <Orbit feedback={feedback} />
      <OrbitingLight clock={clock} openTrial={openTrial} />
      <FeedbackBadge feedback={feedback} kind="correct" label="Spotted" top={badgeTop} />
      <FeedbackBadge
        feedback={feedback}
        kind="incorrect"
        label="Still on its path"
        top={badgeTop}
      />
      <FeedbackBadge feedback={feedback} kind="missed" label="Missed a drift" top={badgeTop} />
      <TaskHint>Tap when the light drifts off its path</TaskHint>
    </TouchSurface>
  );
}
