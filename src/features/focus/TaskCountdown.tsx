import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/Text';
import { clamp } from '@/core/math';
import type { ActiveFocus } from '@/domain/focus/records';
import { getTaskNameLength } from '@/domain/focus/taskName';
import { spacing } from '@/theme/tokens';

import { ClockRing, MAX_RING_SIZE } from './ClockRing';
import { useCountdownDisplay } from './useCountdownDisplay';

const MIN_RING_SIZE = 200;
/** The height of everything but the ring, which takes the rest. */
const TEXT_AND_CONTROLS_HEIGHT = 400;
const MAX_LARGE_NAME_LENGTH = 40;
/** Larger labels would push the clock off a small screen. */
const MAX_LABEL_FONT_SCALE = 1.3;

/** The task name above its running clock. */
export function TaskCountdown({ activeFocus }: { activeFocus: ActiveFocus }): ReactNode {
  const { taskName, countdown } = activeFocus;
  const display = useCountdownDisplay(countdown);
  const { height } = useWindowDimensions();
  const isLongName = getTaskNameLength(taskName) > MAX_LARGE_NAME_LENGTH;
  const ringSize = clamp(height - TEXT_AND_CONTROLS_HEIGHT, MIN_RING_SIZE, MAX_RING_SIZE);

  return (
    <View style={[styles.container, ringSize === MAX_RING_SIZE && styles.tallContainer]}>
      <View style={styles.task}>
        <Text
          variant="overline"
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          color="textSecondary"
          align="center"
        >
          Focusing on
        </Text>
        <Text
          role="heading"
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          variant={isLongName ? 'heading' : 'subtitle'}
          align="center"
        >
          {taskName}
        </Text>
      </View>
      <ClockRing {...display} size={ringSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.lg },
  tallContainer: { gap: spacing.xxl, paddingBottom: 20 },
  task: { alignSelf: 'stretch', gap: spacing.xs },
});
