import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { TONE_COLORS } from '@/components/tones';
import { MIN_MEANINGFUL_DELTA } from '@/domain/assessment/comparison';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

const MAX_SAME_DELTA = MIN_MEANINGFUL_DELTA - 1;

const INTERVALS = [
  { label: 'Down', range: `−${MIN_MEANINGFUL_DELTA} or less`, tone: 'neutral' },
  { label: 'About the same', range: `−${MAX_SAME_DELTA} to +${MAX_SAME_DELTA}`, tone: 'primary' },
  { label: 'Up', range: `+${MIN_MEANINGFUL_DELTA} or more`, tone: 'neutral' },
] as const;

/** The label that each interval of deltas receives. */
export function DeltaScale(): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.scale, !isLargeText && styles.row]}>
      {INTERVALS.map(({ label, range, tone }) => {
        const { container, content } = TONE_COLORS[tone];
        return (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${range}`}
            style={[styles.interval, { backgroundColor: colors[container] }]}
          >
            <Text variant="labelSmall">{label}</Text>
            <Text variant="badge" color={content}>
              {range}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { gap: 2, borderRadius: radii.tile, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  interval: { flexGrow: 1, alignItems: 'center', paddingVertical: spacing.md },
});
