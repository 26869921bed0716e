import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatAccuracy } from '@/components/practice/formatAccuracy';
import { ProgressRing } from '@/components/ProgressRing';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

/** In a shorter window, the full-size ring pushes the level change out of view. */
const FULL_RING_WINDOW_HEIGHT = 700;

export function AccuracyRing({ accuracy, label }: { accuracy: number; label: string }): ReactNode {
  const isCompact = useWindowDimensions().height < FULL_RING_WINDOW_HEIGHT;
  const value = formatAccuracy(accuracy);

  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.container}>
      <ProgressRing
        progress={accuracy}
        size={isCompact ? 148 : 192}
        strokeWidth={isCompact ? 10 : 12}
      >
        <Text variant={isCompact ? 'score' : 'scoreMedium'}>{value}</Text>
        <Text
          variant="overline"
          color="textSecondary"
          maxFontSizeMultiplier={1.2}
          style={styles.label}
        >
          {label}
        </Text>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingBottom: spacing.sm },
  label: { marginTop: -6 },
});
