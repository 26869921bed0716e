import { getTrackingDrillParameters } from '@/domain/practice/freeDrills';

import { TrackingIllustration } from './TrackingIllustration';
import { TrackingTask } from './TrackingTask';
import type { TaskDefinition } from '../../task';

export const trackingDefinition: TaskDefinition = {
  instruction: 'Follow the marked dots, then pick them out.',
  description: 'Follow the marked dots, then pick them out. They move even with Reduce Motion on.',
  Illustration: TrackingIllustration,
  Drill: ({ level, ...taskProps }) => (
    <TrackingTask {...taskProps} parameters={getTrackingDrillParameters(level)} hasFeedback />
  ),
};
