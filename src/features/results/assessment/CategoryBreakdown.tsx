import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { CATEGORY_CONTENT } from '@/components/content/categories';
import { ListCard } from '@/components/ListCard';
import { Notice } from '@/components/Notice';
import { CalculationTable } from '@/components/scoring/CalculationTable';
import { explainScore } from '@/components/scoring/explainScore';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { scoreCategories } from '@/domain/assessment/scoring';
import type { Category } from '@/domain/category';
import type { AssessmentSession } from '@/domain/session';
import { useTheme } from '@/theme/ThemeContext';
import { spacing } from '@/theme/tokens';

import { CATEGORY_CHARTS } from './charts/categoryCharts';
import { useTrials } from './useTrials';

const MISSING_TRIALS_MESSAGES: Record<AssessmentSession['scaleVersion'], string> = {
  v1: 'This result is from the earlier scale, v1. Its scores were kept, but not the taps behind them.',
  v2: 'The taps behind this score are missing or incomplete on this phone. The score itself is unchanged.',
};

interface CategoryBreakdownProps {
  session: AssessmentSession;
  category: Category;
}

/** The chart and the arithmetic behind one score, from the session's stored trials. */
export function CategoryBreakdown({ session, category }: CategoryBreakdownProps): ReactNode {
  const { colors } = useTheme();
  const { query, retryQuery } = useTrials(session.id);
  const color = session.result.valid ? category : 'textSecondary';

  if (query.status === 'loading') {
    return (
      <Card accessible aria-busy style={styles.loading}>
        <ActivityIndicator aria-hidden color={colors[color]} />
        <Text variant="caption" color="textSecondary">
          Loading your taps…
        </Text>
      </Card>
    );
  }
  if (query.status === 'failed') {
    return (
      <Notice
        title="Couldn’t load your taps"
        message={
          query.isRetryable
            ? 'Fovea couldn’t read this phone’s storage. Your score is unchanged.'
            : 'Close the app fully, then open it again. Your score is unchanged.'
        }
        action={query.isRetryable ? { label: 'Try again', onPress: retryQuery } : undefined}
      />
    );
  }

  const { trials } = query;
  // Trials that give another score, as from an edited backup, cannot explain the stored one.
  if (trials.length === 0 || scoreCategories(trials)[category] !== session.result[category]) {
    return (
      <Notice
        tone="neutral"
        icon="file-tray-outline"
        title="No breakdown for this result"
        message={MISSING_TRIALS_MESSAGES[session.scaleVersion]}
      />
    );
  }

  const { definition } = CATEGORY_CONTENT[category];
  const Chart = CATEGORY_CHARTS[category];
  return (
    <>
      <Chart trials={trials} color={color} />
      <Section title="How it was worked out">
        <ListCard>
          <CalculationTable steps={explainScore(category, trials)} color={color} />
        </ListCard>
        {definition !== undefined && (
          <Text variant="caption" color="textSecondary" style={styles.definition}>
            {definition}
          </Text>
        )}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  loading: { minHeight: 220, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  definition: { paddingHorizontal: spacing.xs },
});
