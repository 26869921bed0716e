import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { ChallengeGrid } from '@/components/challenge/ChallengeGrid';
import { CHALLENGE_NAMES } from '@/components/content/challenge';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { openSession } from '@/components/navigation';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { CELL_COUNT } from '@/domain/challenge/records';
import type { SessionOfKind } from '@/domain/session';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { spacing } from '@/theme/tokens';

import { ActionCard } from './ActionCard';

const TITLE = CHALLENGE_NAMES.daily;

/** Offers today's challenge, or shows the grid of today's `session`. */
export function DailyCard({ session }: { session: SessionOfKind<'daily'> | undefined }): ReactNode {
  const cellSize = useIsNarrowWindow() ? 10 : 14;
  const isLargeText = useIsLargeText();
  const iconTile = <IconTile icon="flash" color="consistency" />;

  if (!session) {
    return (
      <ActionCard
        leading={iconTile}
        title={TITLE}
        subtitle="20 seconds, one try"
        actionLabel="Play"
        actionVariant="secondary"
        onPress={() => router.navigate('/daily')}
      />
    );
  }

  const { grid, hits } = session.result;
  const isAbandoned = session.status === 'abandoned';
  const score = <Text variant="label">{`${hits}/${CELL_COUNT}`}</Text>;
  return (
    <Touchable
      aria-label={`${TITLE}, ${isAbandoned ? 'left early' : 'played'}, ${hits} of ${CELL_COUNT}`}
      onPress={() => openSession(session.id)}
    >
      <Card style={styles.card}>
        {iconTile}
        <View style={styles.content}>
          <Text variant="label">{TITLE}</Text>
          <ChallengeGrid grid={grid} cellSize={cellSize} columnCount={CELL_COUNT} />
          {isAbandoned && (
            <Text variant="caption" color="textSecondary">
              Left early
            </Text>
          )}
          {isLargeText && score}
        </View>
        <View style={styles.trailing}>
          {!isLargeText && score}
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  content: { flex: 1, gap: spacing.xs },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
