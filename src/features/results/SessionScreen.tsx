import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AssessmentResultScreen } from './assessment/AssessmentResultScreen';
import { DailyResultScreen } from './challenge/DailyResultScreen';
import { PracticeChallengeResultScreen } from './challenge/PracticeChallengeResultScreen';
import { FocusResultScreen } from './focus/FocusResultScreen';
import { CircuitResultScreen } from './practice/CircuitResultScreen';
import { DrillResultScreen } from './practice/DrillResultScreen';
import { SessionNotFoundScreen } from './SessionNotFoundScreen';
import { useRouteSession } from './useRouteSession';

/** Shows the result of any session, whether it has just finished or was opened from History. */
export function SessionScreen(): ReactNode {
  const session = useRouteSession();
  const isJustFinished = useLocalSearchParams<{ justFinished?: string }>().justFinished === 'true';
  if (!session) return <SessionNotFoundScreen />;

  switch (session.kind) {
    case 'assessment':
    case 'weekly':
      return <AssessmentResultScreen session={session} />;
    case 'daily':
      return <DailyResultScreen session={session} />;
    case 'practice_challenge':
      return <PracticeChallengeResultScreen session={session} />;
    case 'drill':
      return <DrillResultScreen session={session} isJustFinished={isJustFinished} />;
    case 'circuit':
      return <CircuitResultScreen session={session} isJustFinished={isJustFinished} />;
    case 'focus':
      return <FocusResultScreen session={session} isJustFinished={isJustFinished} />;
  }
}
