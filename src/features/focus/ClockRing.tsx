import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressRing } from '@/components/ProgressRing';
import { Text } from '@/components/Text';
import { gradients } from '@/theme/tokens';
import { textStyles } from '@/theme/typography';

import { formatCountdownTime, formatSpokenClock } from './clockText';
import type { CountdownDisplay } from './useCountdownDisplay';

/** The diameter at which the clock has its full font size. */
export const MAX_RING_SIZE = 300;
const MIN_OVERLINE_RING_SIZE = 200;

/** A thin clock in a gradient ring of diameter `size`. The ring is amber while paused. */
export function ClockRing({
  remainingSec,
  remainingRatio,
  isPaused,
  caption,
  size,
}: CountdownDisplay & { size: number }): ReactNode {
  const scale = size / MAX_RING_SIZE;
  const { fontSize, lineHeight } = textStyles.clock;

  return (
    <ProgressRing
      progress={remainingRatio}
      size={size}
      strokeWidth={Math.max(8, 12 * scale)}
      gradient={isPaused ? gradients.ringPaused : gradients.ring}
    >
      <View
        accessible
        role="timer"
        aria-label={`${formatSpokenClock(remainingSec)}. ${caption}`}
        style={styles.clock}
      >
        <Text
          variant="clock"
          isTabular
          style={{ fontSize: fontSize * scale, lineHeight: lineHeight * scale }}
        >
          {formatCountdownTime(remainingSec)}
        </Text>
        <Text
          variant={size >= MIN_OVERLINE_RING_SIZE ? 'overline' : 'caption'}
          color={isPaused ? 'warning' : 'textSecondary'}
          maxFontSizeMultiplier={1.3}
        >
          {caption}
        </Text>
      </View>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  clock: { alignItems: 'center' },
});
