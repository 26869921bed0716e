import type { ReactNode } from 'react';

import type { DrillProgress } from '@/domain/practice/progress';
import type { DrillRun } from '@/domain/practice/records';
import { createDrillRun } from '@/domain/practice/run';
import type { TrialEvent } from '@/domain/trial';
import { PausePanel } from '@/runner/PausePanel';
import { Runner, type RunnerStep } from '@/runner/Runner';
import { TASKS } from '@/runner/tasks/registry';

interface DrillRunnerProps {
  progress: DrillProgress;
  seed: number;
  abandonNote: string;
  onFinish: (run: DrillRun, trials: TrialEvent[]) => void;
  onAbandon: () => void;
}

/** Plays one drill at the level in `progress`, alone or as part of a circuit. */
export function DrillRunner({
  progress,
  seed,
  abandonNote,
  onFinish,
  onAbandon,
}: DrillRunnerProps): ReactNode {
  const { drillId, level } = progress;
  const { Drill } = TASKS[drillId];
  const step: RunnerStep = {
    taskId: drillId,
    caption: `Level ${level}`,
    renderTask: (taskProps) => <Drill {...taskProps} level={level} seed={seed} />,
  };

  return (
    <Runner
      steps={[step]}
      renderPausePanel={(controls) => (
        <PausePanel
          controls={controls}
          title="Drill paused"
          body="Pick up where you left off."
          abandonNote={abandonNote}
        />
      )}
      onFinish={({ trials }) => onFinish(createDrillRun(progress, trials), trials)}
      onAbandon={onAbandon}
    />
  );
}
