import { useState, type ReactNode } from 'react';

import type { AssessmentTaskId } from '@/domain/assessment/parameters';
import { useSessionStart } from '@/hooks/useSessionStart';

import { AssessmentIntro } from './AssessmentIntro';
import { AssessmentRun } from './AssessmentRun';
import { TutorialRun } from './TutorialRun';

export function AssessmentScreen(): ReactNode {
  const [start, startNewSession] = useSessionStart();
  const [tutorialTaskId, setTutorialTaskId] = useState<AssessmentTaskId | null>(null);

  if (start) return <AssessmentRun key={start.id} start={start} onRestart={startNewSession} />;
  if (tutorialTaskId) {
    return <TutorialRun taskId={tutorialTaskId} onEnd={() => setTutorialTaskId(null)} />;
  }
  return <AssessmentIntro onStart={startNewSession} onStartTutorial={setTutorialTaskId} />;
}
