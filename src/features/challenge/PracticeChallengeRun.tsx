import type { ReactNode } from 'react';

import { closeScreen, showFinishedSession } from '@/components/navigation';
import { hashString } from '@/core/hash';
import { gradeChallenge } from '@/domain/challenge/grid';
import { completeSession, type SessionStart } from '@/domain/session';
import { PausePanel } from '@/runner/PausePanel';
import { Runner, type RunOutcome } from '@/runner/Runner';
import { useSessionStore } from '@/state/StoresContext';

import { createChallengeStep } from './challengeStep';

export function PracticeChallengeRun({ start }: { start: SessionStart }): ReactNode {
  const saveSession = useSessionStore((state) => state.saveSession);
  const seed = hashString(start.id);

  function saveResult({ trials }: RunOutcome): void {
    const result = gradeChallenge(seed, trials);
    const sessionFields = completeSession(start, new Date());
    void saveSession({ kind: 'practice_challenge', ...sessionFields, result }, trials);
    showFinishedSession(start.id);
  }

  return (
    <Runner
      steps={[createChallengeStep('Practice', seed)]}
      renderPausePanel={(controls) => (
        <PausePanel
          controls={controls}
          title="Challenge paused"
          body="Pick up where you left off."
          abandonNote="An abandoned practice run isn’t saved."
        />
      )}
      onFinish={saveResult}
      onAbandon={closeScreen}
    />
  );
}
