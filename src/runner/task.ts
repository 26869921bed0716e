import type { ComponentType } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { Size } from '@/core/math';
import type { TaskOutcome } from '@/domain/tasks/recording';

/** What the runner gives every task view. The view mounts, hidden, during its intro card. */
export interface TaskProps {
  /** The area below the header. */
  size: Size;
  /** False during the intro card and while paused. */
  isRunning: boolean;
  /** The task sets it from 0 to 1 for the progress bar. */
  progress: SharedValue<number>;
  onFinish: (outcome: TaskOutcome) => void;
}

export interface DrillProps extends TaskProps {
  level: number;
  seed: number;
}

/** One entry of the task registry. */
export interface TaskDefinition {
  /** One short sentence for the intro card. */
  instruction: string;
  /** The rules in one or two sentences, for an untimed screen. */
  description: string;
  /** A still picture of the task, at most 280 × 150 pt. */
  Illustration: ComponentType;
  /** The task as a 60-second drill with feedback. */
  Drill: ComponentType<DrillProps>;
}
