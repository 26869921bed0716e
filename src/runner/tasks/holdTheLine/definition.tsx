import { HoldTheLineIllustration } from './HoldTheLineIllustration';
import { HoldTheLineTask } from './HoldTheLineTask';
import type { TaskDefinition } from '../../task';

export const holdTheLineDefinition: TaskDefinition = {
  instruction: 'Hold the pad until the line breaks.',
  description:
    'Keep a finger on the pad. When the line breaks, let go, then hold again. When it only bends, keep holding.',
  Illustration: HoldTheLineIllustration,
  Drill: HoldTheLineTask,
};
