import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { closeScreen, showFinishedSession } from '@/components/navigation';
import { createUnfinishedDaily, findDailySession } from '@/domain/challenge/daily';
import { completeSession, type SessionStart } from '@/domain/session';
import type { TaskOutcome } from '@/domain/tasks/recording';
import { PausePanel } from '@/runner/PausePanel';
import { Runner } from '@/runner/Runner';
import { useSessionStore } from '@/state/StoresContext';

import { createChallengeStep } from './challengeStep';

/** Saves the run before its first stimulus and at each pause, so leaving gives no second try. */
export function DailyChallengeRun({ start }: { start: SessionStart }): ReactNode {
  const saveSession = useSessionStore((state) => state.saveSession);
  const [isAttemptUsed, setIsAttemptUsed] = useState(false);
  const unplayedSession = createUnfinishedDaily(start, []);
  const storedSessionId = useSessionStore(
    (state) => findDailySession(state.sessions, unplayedSession.result.dateKey)?.id ?? start.id,
  );

  function saveAttempt(): void {
    if (isAttemptUsed) return;
    setIsAttemptUsed(true);
    void saveSession(unplayedSession);
  }

  function saveProgress({ trials }: TaskOutcome): void {
    void saveSession(createUnfinishedDaily(start, trials), trials);
  }

  function saveResult({ trials }: TaskOutcome): void {
    const session = createUnfinishedDaily(start, trials);
    void saveSession({ ...session, ...completeSession(start, new Date()) }, trials);
    showFinishedSession(start.id);
  }

  // A link can open a second copy of the challenge while this one is still counting down.
  if (storedSessionId !== start.id) return <Redirect href={`/session/${storedSessionId}`} />;
  return (
    <Runner
      steps={[createChallengeStep('Daily', unplayedSession.result.seed, saveProgress)]}
      renderPausePanel={(controls) => (
        <PausePanel
          controls={controls}
          title="Challenge paused"
          body={
            isAttemptUsed
              ? 'This is today’s one try. If you leave, the remaining rings count as misses.'
              : 'No ring has been shown yet.'
          }
          abandonNote={
            isAttemptUsed ? 'There’s no second try today.' : 'Leaving now keeps today’s try.'
          }
        />
      )}
      onTaskStart={saveAttempt}
      onFinish={saveResult}
      onAbandon={closeScreen}
    />
  );
}
