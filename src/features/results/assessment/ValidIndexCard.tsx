import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { describeDelta } from '@/components/content/assessment';
import { HeroCard } from '@/components/HeroCard';
import { Text } from '@/components/Text';
import { findComparedAssessment, MIN_MEANINGFUL_DELTA } from '@/domain/assessment/comparison';
import type { AssessmentResult } from '@/domain/assessment/records';
import type { AssessmentSession } from '@/domain/session';
import { useDateFormatter } from '@/hooks/DateFormatterProvider';
import { useSessionStore } from '@/state/StoresContext';
import { spacing } from '@/theme/tokens';

import { IndexRingLayout } from './IndexRingLayout';

function describeComparison(result: AssessmentResult, previousDate: string | undefined): string {
  const { index, deltaVsPrev, deltaLabel, familiarityFlag } = result;
  if (deltaVsPrev === null) return 'A starting point for your weekly re-tests.';

  const previousText = `${index - deltaVsPrev} last time`;
  if (deltaLabel === 'about_same') {
    return `${previousText}. Changes under ${MIN_MEANINGFUL_DELTA} points count as the same.`;
  }
  const datedText = previousDate ? `${previousText}, on ${previousDate}.` : `${previousText}.`;
  return familiarityFlag ? datedText : `${datedText} Scores vary from week to week.`;
}

/** The index of a valid result, and how it compares with the previous one. */
export function ValidIndexCard({ session }: { session: AssessmentSession }): ReactNode {
  const { formatShortDate } = useDateFormatter();
  const previous = useSessionStore((state) => findComparedAssessment(state.sessions, session));
  const { result } = session;

  return (
    <HeroCard style={styles.card}>
      <IndexRingLayout index={result.index} isValid>
        <Text variant="overline" color="textSecondary">
          Attention Index
        </Text>
        <Text variant="subtitle" style={styles.delta}>
          {describeDelta(result)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {describeComparison(result, previous && formatShortDate(previous.startedAt))}
        </Text>
      </IndexRingLayout>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: 18 },
  delta: { fontSize: 20, lineHeight: 26 },
});
