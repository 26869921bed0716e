import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { TabHeader } from '@/components/TabHeader';
import { toDateKey } from '@/core/dates';
import { findLatestValidAssessment, isAssessmentSession } from '@/domain/assessment/comparison';
import { getWeeklyGate } from '@/domain/assessment/weeklyGate';
import { findDailySession } from '@/domain/challenge/daily';
import { useDateFormatter } from '@/hooks/DateFormatterProvider';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useSessionStore } from '@/state/StoresContext';

import { DailyCard } from './DailyCard';
import { getGreeting } from './greeting';
import { IndexHero } from './IndexHero';
import { NoIndexHero } from './NoIndexHero';
import { SuggestedCircuitSection } from './SuggestedCircuitSection';
import { WeeklyCard } from './WeeklyCard';

export function HomeScreen(): ReactNode {
  const sessions = useSessionStore((state) => state.sessions);
  const now = useCurrentDate();
  const { formatLongDate } = useDateFormatter();
  const reactionCount = useSessionStore((state) => state.savedResultCount);
  const latestAssessment = findLatestValidAssessment(sessions, now);

  return (
    <Screen
      isTab
      header={<TabHeader title={getGreeting(now.getHours())} caption={formatLongDate(now)} />}
    >
      {latestAssessment ? (
        <IndexHero assessment={latestAssessment} reactionCount={reactionCount} />
      ) : (
        <NoIndexHero
          invalidAssessment={sessions.findLast(isAssessmentSession)}
          reactionCount={reactionCount}
        />
      )}
      <Section title="Today">
        <DailyCard session={findDailySession(sessions, toDateKey(now))} />
        <WeeklyCard gate={getWeeklyGate(sessions, now)} />
      </Section>
      <SuggestedCircuitSection />
    </Screen>
  );
}
