import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TONE_COLORS } from '@/components/tones';
import { Touchable } from '@/components/Touchable';
import type { ActiveFocus } from '@/domain/focus/records';
import { useTheme } from '@/theme/ThemeContext';
import { spacing } from '@/theme/tokens';

import { formatCountdownTime, formatSpokenClock } from '../clockText';
import { openCountdown } from '../countdownNavigation';
import { useCountdownDisplay } from '../useCountdownDisplay';

const MAX_FONT_SCALE = 1.4;

/** The minimised countdown. Pressing it opens the full one. */
export function TimeLeftBar({ activeFocus }: { activeFocus: ActiveFocus }): ReactNode {
  const { colors } = useTheme();
  const { remainingSec, remainingRatio, isPaused } = useCountdownDisplay(activeFocus.countdown);
  const { container, content } = TONE_COLORS[isPaused ? 'warning' : 'primary'];
  const status = isPaused ? 'Focus paused' : 'Focus running';

  return (
    <Touchable
      aria-label={`${status}, ${formatSpokenClock(remainingSec)} left: ${activeFocus.taskName}`}
      onPress={openCountdown}
      style={{ backgroundColor: colors[container] }}
    >
      <View style={styles.row}>
        <Icon name={isPaused ? 'pause-circle' : 'timer'} size={22} color={content} />
        <Text
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.taskName}
        >
          {activeFocus.taskName}
        </Text>
        <Text variant="label" color={content} isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatCountdownTime(remainingSec)} left
        </Text>
        <Icon name="chevron-up" size={18} color={content} />
      </View>
      <View
        style={[
          styles.progress,
          { width: `${remainingRatio * 100}%`, backgroundColor: colors[content] },
        ]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  taskName: { flex: 1 },
  progress: { height: 2 },
});
