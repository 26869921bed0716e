import { BaitIllustration } from './BaitIllustration';
import { BaitTask } from './BaitTask';
import type { TaskDefinition } from '../../task';

export const baitDefinition: TaskDefinition = {
  instruction: 'Tap the diamond, not the bright one.',
  description:
    'Find the one diamond among the rings and tap it. Leave the bright one alone: your first touch decides.',
  Illustration: BaitIllustration,
  Drill: BaitTask,
};
