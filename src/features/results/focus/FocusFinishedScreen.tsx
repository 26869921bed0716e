import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { Companion } from '@/components/companion/Companion';
import { formatFocusTime, formatShortFocusTime } from '@/components/content/focus';
import { MetricCard } from '@/components/MetricCard';
import { closeScreen } from '@/components/navigation';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { clamp } from '@/core/math';
import { deriveCompanion } from '@/domain/companion';
import type { FocusSession } from '@/domain/focus/session';
import { getWeeklyFocusSec } from '@/domain/focus/weeklyTotal';
import { useCompanionProgress } from '@/hooks/useCompanionProgress';
import { useSessionStore } from '@/state/StoresContext';
import { spacing } from '@/theme/tokens';

/** The height of everything but the companion, which takes the rest. */
const TEXT_AND_BUTTONS_HEIGHT = 430;

/** Follows a session that has just been completed or ended early. */
export function FocusFinishedScreen({ session }: { session: FocusSession }): ReactNode {
  const sessions = useSessionStore((state) => state.sessions);
  const { clarity, reachedMilestoneCount } = useCompanionProgress();
  const previousClarity = useMemo(
    () => deriveCompanion(sessions.filter(({ id }) => id !== session.id)).clarity,
    [sessions, session.id],
  );
  const weeklyFocusSec = useMemo(
    () => getWeeklyFocusSec(sessions, new Date(session.startedAt)),
    [sessions, session.startedAt],
  );
  const { height } = useWindowDimensions();
  const { taskName, plannedMin, actualSec } = session.result;
  const isCompleted = session.status === 'completed';

  return (
    <Screen
      isImmersive
      isCentered
      footer={
        <>
          <Button label="Done" onPress={closeScreen} />
          <Button
            label="Focus again"
            variant="secondary"
            onPress={() => router.dismissTo('/focus')}
          />
        </>
      }
    >
      <View style={styles.companion}>
        <Companion
          size={clamp(height - TEXT_AND_BUTTONS_HEIGHT, 120, 300)}
          clarity={clarity}
          milestoneCount={reachedMilestoneCount}
          reactionCount={1}
        />
      </View>
      <View style={styles.summary}>
        {!isCompleted && (
          <Text variant="overline" color="textSecondary" align="center">
            Ended early · {plannedMin} min planned
          </Text>
        )}
        <Text role="heading" variant="title" align="center">
          {isCompleted ? `${plannedMin} minutes, done` : `${formatFocusTime(actualSec)} of focus`}
        </Text>
        <Text color="textSecondary" align="center">
          {taskName}
        </Text>
      </View>
      <Columns>
        <MetricCard label="Focused this week" value={formatShortFocusTime(weeklyFocusSec)} />
        <MetricCard
          label="Your light"
          value={clarity === previousClarity ? `${clarity}%` : `${previousClarity} → ${clarity}%`}
        />
      </Columns>
    </Screen>
  );
}

const styles = StyleSheet.create({
  companion: { alignItems: 'center' },
  summary: { gap: spacing.xs, marginBottom: spacing.md },
});
