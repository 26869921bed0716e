import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createRange } from '@/core/array';
import { RETEST_INTERVAL_DAYS } from '@/domain/assessment/weeklyGate';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

/** One segment for each day of the re-test interval, filled once that day has elapsed. */
export function RetestProgress({ daysRemaining }: { daysRemaining: number }): ReactNode {
  const { colors } = useTheme();
  const elapsedDays = RETEST_INTERVAL_DAYS - daysRemaining;

  return (
    <View aria-hidden style={styles.segments}>
      {createRange(RETEST_INTERVAL_DAYS).map((dayIndex) => (
        <View
          key={dayIndex}
          style={[
            styles.segment,
            { backgroundColor: dayIndex < elapsedDays ? colors.primary : colors.border },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', gap: spacing.xs, paddingVertical: spacing.xs },
  segment: { width: 7, height: 22, borderRadius: radii.full },
});
