import type { ReactNode } from 'react';

import type { AssessmentParameters, AssessmentTaskId } from '@/domain/assessment/parameters';
import { createSignalWatchSchedule } from '@/domain/tasks/signalWatch';
import type { TaskProps } from '@/runner/task';
import { InterferenceTask } from '@/runner/tasks/interference/InterferenceTask';
import { SignalWatchTask } from '@/runner/tasks/signalWatch/SignalWatchTask';
import { TrackingTask } from '@/runner/tasks/tracking/TrackingTask';

interface AssessmentTaskProps extends TaskProps {
  taskId: AssessmentTaskId;
  seed: number;
  parameters: AssessmentParameters;
  hasFeedback: boolean;
}

export function AssessmentTask({
  taskId,
  seed,
  parameters,
  ...taskProps
}: AssessmentTaskProps): ReactNode {
  switch (taskId) {
    case 'signal':
      return (
        <SignalWatchTask
          {...taskProps}
          createSchedule={() => createSignalWatchSchedule(seed, parameters.signal)}
        />
      );
    case 'interference':
      return <InterferenceTask {...taskProps} seed={seed} parameters={parameters.interference} />;
    case 'tracking':
      return <TrackingTask {...taskProps} seed={seed} parameters={parameters.tracking} />;
  }
}
