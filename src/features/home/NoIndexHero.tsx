import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { HeroCard } from '@/components/HeroCard';
import { openSession } from '@/components/navigation';
import { Text } from '@/components/Text';
import type { AssessmentSession } from '@/domain/session';
import { spacing } from '@/theme/tokens';

import { CompanionButton } from './CompanionButton';

const NO_RESULT_CONTENT = {
  title: 'No results yet',
  body: 'Take the five-minute test to get your first Attention Index.',
  actionLabel: 'Start test',
};
const INVALID_RESULT_CONTENT = {
  title: 'No valid result yet',
  body: 'Your last test didn’t count. You can take it again right away.',
  actionLabel: 'Retake test',
};

interface NoIndexHeroProps {
  /** The latest attempt, when every attempt so far was invalid. */
  invalidAssessment: AssessmentSession | undefined;
  reactionCount: number;
}

export function NoIndexHero({ invalidAssessment, reactionCount }: NoIndexHeroProps): ReactNode {
  const { title, body, actionLabel } = invalidAssessment
    ? INVALID_RESULT_CONTENT
    : NO_RESULT_CONTENT;

  return (
    <HeroCard>
      <CompanionButton size={190} reactionCount={reactionCount} style={styles.companion} />
      <Text role="heading" variant="subtitle" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.body}>
        {body}
      </Text>
      <View style={styles.actions}>
        <Button label={actionLabel} onPress={() => router.navigate('/assessment')} />
        {invalidAssessment && (
          <Button
            label="See why"
            variant="secondary"
            onPress={() => openSession(invalidAssessment.id)}
          />
        )}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  companion: { alignSelf: 'center', marginTop: spacing.xs, marginBottom: spacing.md },
  body: { marginTop: spacing.xs, paddingHorizontal: spacing.md },
  actions: { marginTop: spacing.lg, gap: spacing.sm },
});
