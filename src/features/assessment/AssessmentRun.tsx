import type { ReactNode } from 'react';

import { closeScreen, showFinishedSession } from '@/components/navigation';
import { hashString } from '@/core/hash';
import { ASSESSMENT_PARAMETERS, ASSESSMENT_TASK_IDS } from '@/domain/assessment/parameters';
import { createAssessmentSession } from '@/domain/assessment/session';
import type { SessionStart } from '@/domain/session';
import { Runner, type RunnerStep, type RunOutcome } from '@/runner/Runner';
import { useStores } from '@/state/StoresContext';

import { AssessmentPausePanel } from './AssessmentPausePanel';
import { AssessmentTask } from './AssessmentTask';

interface AssessmentRunProps {
  start: SessionStart;
  onRestart: () => void;
}

export function AssessmentRun({ start, onRestart }: AssessmentRunProps): ReactNode {
  const { sessionStore } = useStores();

  const steps = ASSESSMENT_TASK_IDS.map((taskId, index): RunnerStep => ({
    taskId,
    caption: `Task ${index + 1} of ${ASSESSMENT_TASK_IDS.length}`,
    renderTask: (taskProps) => (
      <AssessmentTask
        {...taskProps}
        taskId={taskId}
        seed={hashString(start.id + taskId)}
        parameters={ASSESSMENT_PARAMETERS}
        hasFeedback={false}
      />
    ),
  }));

  function saveResult(outcome: RunOutcome): void {
    const { sessions, saveSession } = sessionStore.getState();
    void saveSession(createAssessmentSession(start, outcome, sessions, new Date()), outcome.trials);
    showFinishedSession(start.id);
  }

  return (
    <Runner
      steps={steps}
      renderPausePanel={(controls) => (
        <AssessmentPausePanel controls={controls} onRestart={onRestart} />
      )}
      onFinish={saveResult}
      onAbandon={closeScreen}
    />
  );
}
