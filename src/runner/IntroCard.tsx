import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DRILL_CONTENT } from '@/components/content/drills';
import { ProgressRing } from '@/components/ProgressRing';
import { Text } from '@/components/Text';
import { SECOND_MS } from '@/core/dates';
import type { DrillId } from '@/domain/practice/records';
import { spacing } from '@/theme/tokens';

import { MAX_TASK_FONT_SCALE } from './TaskHint';
import { TASKS } from './tasks/registry';

const COUNTDOWN_SEC = 3;

/** Names the task and counts down from 3, before its start and before each resume. */
export function IntroCard({ taskId, onEnd }: { taskId: DrillId; onEnd: () => void }): ReactNode {
  const [remainingSec, setRemainingSec] = useState(COUNTDOWN_SEC);
  const onCountdownEnd = useEffectEvent(onEnd);
  const { instruction, Illustration } = TASKS[taskId];

  useEffect(() => {
    const interval = setInterval(() => setRemainingSec((sec) => Math.max(1, sec - 1)), SECOND_MS);
    const timeout = setTimeout(() => onCountdownEnd(), COUNTDOWN_SEC * SECOND_MS);
    return () => {
      clearInterval(interval);
      clearTimeout(timeout);
    };
  }, []);

  return (
    <View style={styles.card}>
      <View style={styles.text}>
        <Text role="heading" variant="display" align="center">
          {DRILL_CONTENT[taskId].name}
        </Text>
        <Text color="textSecondary" align="center" maxFontSizeMultiplier={MAX_TASK_FONT_SCALE}>
          {instruction}
        </Text>
      </View>
      <View aria-hidden>
        <Illustration />
      </View>
      <ProgressRing progress={remainingSec / COUNTDOWN_SEC} size={72} strokeWidth={5}>
        <Text variant="title" isTabular aria-label={`Starting in ${remainingSec}`}>
          {remainingSec}
        </Text>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.lg,
    pointerEvents: 'none',
  },
  text: { gap: spacing.sm },
});
