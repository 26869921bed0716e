import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { createRange } from '@/core/array';
import { clamp } from '@/core/math';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

interface RunnerProgressProps {
  stepCount: number;
  stepIndex: number;
  /** Progress of the current step, from 0 to 1. */
  progress: SharedValue<number>;
}

/** One bar for each step. It fills by a transform, which needs neither a render nor a layout. */
export function RunnerProgress({ stepCount, stepIndex, progress }: RunnerProgressProps): ReactNode {
  const { colors } = useTheme();
  const fillStyle = { ...styles.fill, backgroundColor: colors.primary };
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(clamp(progress.get(), 0, 1) - 1) * 100}%` }],
  }));

  return (
    <View aria-hidden style={styles.row}>
      {createRange(stepCount).map((index) => (
        <View key={index} style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
          {index < stepIndex && <View style={fillStyle} />}
          {index === stepIndex && <Animated.View style={[fillStyle, animatedStyle]} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  track: { flex: 1, height: 6, borderRadius: radii.full, overflow: 'hidden' },
  fill: { flex: 1, borderRadius: radii.full },
});
