import { DriftIllustration } from './DriftIllustration';
import { DriftTask } from './DriftTask';
import type { TaskDefinition } from '../../task';

export const driftDefinition: TaskDefinition = {
  instruction: 'Tap when the light drifts off its path.',
  description: 'Follow the light around its circle. Tap anywhere when it drifts off the path.',
  Illustration: DriftIllustration,
  Drill: DriftTask,
};
