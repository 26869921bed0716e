import { getSignalWatchDrillParameters } from '@/domain/practice/freeDrills';
import { createSignalWatchSchedule } from '@/domain/tasks/signalWatch';

import { SignalWatchIllustration } from './SignalWatchIllustration';
import { SignalWatchTask } from './SignalWatchTask';
import type { TaskDefinition } from '../../task';

export const signalWatchDefinition: TaskDefinition = {
  instruction: 'Tap anywhere when the ring is closed.',
  description: 'Tap for a closed ring. Ignore a ring with a gap.',
  Illustration: SignalWatchIllustration,
  Drill: ({ level, seed, ...taskProps }) => (
    <SignalWatchTask
      {...taskProps}
      createSchedule={() => createSignalWatchSchedule(seed, getSignalWatchDrillParameters(level))}
      hasFeedback
    />
  ),
};
