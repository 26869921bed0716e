import { FeedIllustration } from './FeedIllustration';
import { FeedTask } from './FeedTask';
import type { TaskDefinition } from '../../task';

export const feedDefinition: TaskDefinition = {
  instruction: 'Tap only the posts with a bookmark.',
  description:
    'Tap each post with a bookmark before it scrolls away, and let the rest go by. The feed scrolls even with Reduce Motion on.',
  Illustration: FeedIllustration,
  Drill: FeedTask,
};
