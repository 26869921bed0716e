import { useState, type ReactNode } from 'react';

import { hashString } from '@/core/hash';
import { TUTORIAL_PARAMETERS, type AssessmentTaskId } from '@/domain/assessment/parameters';
import { PausePanel } from '@/runner/PausePanel';
import { Runner, type RunnerStep } from '@/runner/Runner';
import { useServices } from '@/state/ServicesContext';

import { AssessmentTask } from './AssessmentTask';

interface TutorialRunProps {
  taskId: AssessmentTaskId;
  onEnd: () => void;
}

/** A few unscored trials of one task, with feedback. */
export function TutorialRun({ taskId, onEnd }: TutorialRunProps): ReactNode {
  const { createId } = useServices();
  const [seed] = useState(() => hashString(createId()));

  const step: RunnerStep = {
    taskId,
    caption: 'Not scored',
    renderTask: (taskProps) => (
      <AssessmentTask
        {...taskProps}
        taskId={taskId}
        seed={seed}
        parameters={TUTORIAL_PARAMETERS}
        hasFeedback
      />
    ),
  };

  return (
    <Runner
      steps={[step]}
      renderPausePanel={(controls) => (
        <PausePanel
          controls={controls}
          title="Paused"
          body="This is only a try, so take your time."
          abandonNote="Abandon returns to the instructions."
        />
      )}
      onFinish={onEnd}
      onAbandon={onEnd}
    />
  );
}
