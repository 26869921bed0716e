import { useState, type ReactNode } from 'react';

import { deriveDrillProgress, getRunsInPlayOrder } from '@/domain/practice/progress';
import type { DrillId, DrillRun } from '@/domain/practice/records';
import { createDrillRun } from '@/domain/practice/run';
import type { TrialEvent } from '@/domain/trial';
import { PausePanel } from '@/runner/PausePanel';
import { Runner, type RunnerStep } from '@/runner/Runner';
import { TASKS } from '@/runner/tasks/registry';
import { useStores } from '@/state/StoresContext';

interface DrillRunnerProps {
  /** Read once, on mount. */
  drillId: DrillId;
  seed: number;
  abandonNote: string;
  onFinish: (run: DrillRun, trials: TrialEvent[]) => void;
  onAbandon: () => void;
}

/** Plays one drill at the user's current level, alone or as part of a circuit. */
export function DrillRunner({
  drillId,
  seed,
  abandonNote,
  onFinish,
  onAbandon,
}: DrillRunnerProps): ReactNode {
  const { sessionStore } = useStores();
  // A subscription to the sessions would render the running task when a focus session is saved.
  const [progress] = useState(() =>
    deriveDrillProgress(getRunsInPlayOrder(sessionStore.getState().sessions, new Date()), drillId),
  );
  const { Drill } = TASKS[progress.drillId];
  const step: RunnerStep = {
    taskId: progress.drillId,
    caption: `Level ${progress.level}`,
    renderTask: (taskProps) => <Drill {...taskProps} level={progress.level} seed={seed} />,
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
