import { getInterferenceDrillParameters } from '@/domain/practice/freeDrills';

import { InterferenceIllustration } from './InterferenceIllustration';
import { InterferenceTask } from './InterferenceTask';
import type { TaskDefinition } from '../../task';

export const interferenceDefinition: TaskDefinition = {
  instruction: 'Tap the side the middle arrow points to.',
  description: 'Which way does the middle arrow point? Ignore the others.',
  Illustration: InterferenceIllustration,
  Drill: ({ level, ...taskProps }) => (
    <InterferenceTask
      {...taskProps}
      parameters={getInterferenceDrillParameters(level)}
      hasFeedback
    />
  ),
};
