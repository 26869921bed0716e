import { MetronomeIllustration } from './MetronomeIllustration';
import { MetronomeTask } from './MetronomeTask';
import type { TaskDefinition } from '../../task';

export const metronomeDefinition: TaskDefinition = {
  instruction: 'Tap with the pulse, even when it fades.',
  description: 'Tap anywhere in time with the pulse. When it goes dark, keep the same pace.',
  Illustration: MetronomeIllustration,
  Drill: MetronomeTask,
};
