import { createChallengeSchedule } from '@/domain/challenge/schedule';
import type { TaskOutcome } from '@/domain/tasks/recording';
import type { RunnerStep } from '@/runner/Runner';
import { SignalWatchTask } from '@/runner/tasks/signalWatch/SignalWatchTask';

export function createChallengeStep(
  caption: string,
  seed: number,
  onPause?: (outcome: TaskOutcome) => void,
): RunnerStep {
  return {
    taskId: 'signal',
    caption,
    renderTask: (taskProps) => (
      <SignalWatchTask
        {...taskProps}
        createSchedule={() => createChallengeSchedule(seed)}
        hasFeedback={false}
        onPause={onPause}
      />
    ),
  };
}
