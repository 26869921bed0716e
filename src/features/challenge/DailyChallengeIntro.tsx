import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { CHALLENGE_NAMES } from '@/components/content/challenge';
import { toDateKey } from '@/core/dates';
import { findDailySession } from '@/domain/challenge/daily';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useSessionStore } from '@/state/StoresContext';

import { ChallengeIntro } from './ChallengeIntro';

/** Every daily run starts here, so no link can replay a date that has one. */
export function DailyChallengeIntro({ onStart }: { onStart: () => void }): ReactNode {
  const dateKey = toDateKey(useCurrentDate());
  const playedSession = useSessionStore((state) => findDailySession(state.sessions, dateKey));

  if (playedSession) return <Redirect href={`/session/${playedSession.id}`} />;
  return (
    <ChallengeIntro
      title={CHALLENGE_NAMES.daily}
      limitBadge={<Badge label="One try today" icon="flash" tone="warning" />}
      secondaryAction={
        <Button
          label="Practice first"
          variant="secondary"
          onPress={() => router.navigate('/challenge')}
        />
      }
      onStart={onStart}
    />
  );
}
