import { WaitIllustration } from './WaitIllustration';
import { WaitTask } from './WaitTask';
import type { TaskDefinition } from '../../task';

export const waitDefinition: TaskDefinition = {
  instruction: 'Wait for the light, then tap.',
  description: 'Tap anywhere as soon as the light comes on. An earlier tap loses the round.',
  Illustration: WaitIllustration,
  Drill: WaitTask,
};
