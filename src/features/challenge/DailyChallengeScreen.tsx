import type { ReactNode } from 'react';

import { useSessionStart } from '@/hooks/useSessionStart';

import { DailyChallengeIntro } from './DailyChallengeIntro';
import { DailyChallengeRun } from './DailyChallengeRun';

export function DailyChallengeScreen(): ReactNode {
  const [start, startNewSession] = useSessionStart();

  if (start) return <DailyChallengeRun start={start} />;
  return <DailyChallengeIntro onStart={startNewSession} />;
}
