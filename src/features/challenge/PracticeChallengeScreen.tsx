import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { CHALLENGE_NAMES } from '@/components/content/challenge';
import { useSessionStart } from '@/hooks/useSessionStart';

import { ChallengeIntro } from './ChallengeIntro';
import { PracticeChallengeRun } from './PracticeChallengeRun';

export function PracticeChallengeScreen(): ReactNode {
  const [start, startNewSession] = useSessionStart();

  if (start) return <PracticeChallengeRun start={start} />;
  return (
    <ChallengeIntro
      title={CHALLENGE_NAMES.practice_challenge}
      limitBadge={<Badge label="As often as you like" icon="infinite" />}
      onStart={startNewSession}
    />
  );
}
