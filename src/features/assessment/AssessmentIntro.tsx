import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { IntroHeading } from '@/components/IntroHeading';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ASSESSMENT_TASK_IDS, type AssessmentTaskId } from '@/domain/assessment/parameters';
import { getWeeklyGate } from '@/domain/assessment/weeklyGate';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useSessionStore } from '@/state/StoresContext';

import { RetestClosedScreen } from './RetestClosedScreen';
import { TaskInstructionCard } from './TaskInstructionCard';

interface AssessmentIntroProps {
  onStart: () => void;
  onStartTutorial: (taskId: AssessmentTaskId) => void;
}

/** The untimed instructions. Every run starts here, so no link can pass the weekly gate. */
export function AssessmentIntro({ onStart, onStartTutorial }: AssessmentIntroProps): ReactNode {
  const sessions = useSessionStore((state) => state.sessions);
  const gate = getWeeklyGate(sessions, useCurrentDate());

  if (gate.status === 'closed') {
    return <RetestClosedScreen opensAt={gate.opensAt} daysRemaining={gate.daysRemaining} />;
  }
  return (
    <Screen
      isImmersive
      header={<ScreenHeader action="close" />}
      footer={<Button label="Begin test" onPress={onStart} />}
    >
      <IntroHeading
        title="Three short tasks"
        subtitle="About five minutes. Be quick and accurate."
      />
      {ASSESSMENT_TASK_IDS.map((taskId) => (
        <TaskInstructionCard
          key={taskId}
          taskId={taskId}
          onStartTutorial={() => onStartTutorial(taskId)}
        />
      ))}
    </Screen>
  );
}
