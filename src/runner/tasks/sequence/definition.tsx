import { SequenceIllustration } from './SequenceIllustration';
import { SequenceTask } from './SequenceTask';
import type { TaskDefinition } from '../../task';

export const sequenceDefinition: TaskDefinition = {
  instruction: 'Watch the tiles, then repeat the order.',
  description:
    'Watch the tiles light up, then tap them in the same order. A wrong tile, or five seconds without a tap, ends the round.',
  Illustration: SequenceIllustration,
  Drill: SequenceTask,
};
