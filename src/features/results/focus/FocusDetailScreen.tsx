import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AMBIENCE_CONTENT, formatShortFocusTime } from '@/components/content/focus';
import { HeroCard } from '@/components/HeroCard';
import { ListCard } from '@/components/ListCard';
import { Notice } from '@/components/Notice';
import { ProgressRing } from '@/components/ProgressRing';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { ValueRow } from '@/components/ValueRow';
import { getFocusOutcome, type FocusOutcome, type FocusSession } from '@/domain/focus/session';
import { useDateFormatter } from '@/hooks/DateFormatterProvider';
import { gradients, spacing } from '@/theme/tokens';

const OUTCOME_LABELS: Record<FocusOutcome, string> = {
  completed: 'Completed',
  endedEarly: 'Ended early',
  recoveredInFull: 'App was closed',
};

/** A stored focus session, as History opens it. */
export function FocusDetailScreen({ session }: { session: FocusSession }): ReactNode {
  const { formatDateWithYear, formatTime } = useDateFormatter();
  const { taskName, plannedMin, actualSec, pausedSec, ambience } = session.result;
  const outcome = getFocusOutcome(session);

  return (
    <Screen header={<ScreenHeader action="back" title="Focus session" />}>
      <HeroCard style={styles.hero}>
        <ProgressRing
          progress={Math.min(1, actualSec / (plannedMin * 60))}
          size={140}
          strokeWidth={9}
          gradient={gradients.ringOnHero}
        >
          <View accessible>
            <Text variant="score" align="center">
              {Math.floor(actualSec / 60)}
            </Text>
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
              of {plannedMin} min
            </Text>
          </View>
        </ProgressRing>
        <View style={styles.task}>
          <Text variant="overline" color="textSecondary" align="center">
            {OUTCOME_LABELS[outcome]}
          </Text>
          <Text role="heading" variant="heading" align="center">
            {taskName}
          </Text>
        </View>
      </HeroCard>
      {outcome === 'recoveredInFull' && (
        <Notice
          tone="primary"
          icon="information-circle-outline"
          title="Counted in full"
          message="Fovea was closed during this session, but the countdown ran to its end."
        />
      )}
      <ListCard>
        <ValueRow label="Date" value={formatDateWithYear(session.startedAt)} />
        <ValueRow label="Started" value={formatTime(session.startedAt)} />
        {session.endedAt !== null && <ValueRow label="Ended" value={formatTime(session.endedAt)} />}
        <ValueRow label="Focused" value={formatShortFocusTime(actualSec)} />
        {pausedSec > 0 && <ValueRow label="Paused" value={formatShortFocusTime(pausedSec)} />}
        <ValueRow label="Ambience" value={AMBIENCE_CONTENT[ambience].label} />
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xl },
  task: { alignSelf: 'stretch', gap: spacing.xs },
});
