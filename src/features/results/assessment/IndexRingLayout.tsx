import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ProgressRing } from '@/components/ProgressRing';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/theme/ThemeContext';
import { gradients, spacing } from '@/theme/tokens';

const MIN_WIDTH_FOR_LARGE_RING = 375;

interface IndexRingLayoutProps {
  index: number;
  isValid: boolean;
  children: ReactNode;
}

/** The index in a ring, with `children` beside it. The ring of an invalid result is grey. */
export function IndexRingLayout({ index, isValid, children }: IndexRingLayoutProps): ReactNode {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isLargeRing = isLargeText || (isValid && width >= MIN_WIDTH_FOR_LARGE_RING);

  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <View accessible role="img" aria-label={`Attention Index: ${index}`}>
        <ProgressRing
          progress={index / 100}
          size={isLargeRing ? 112 : 84}
          strokeWidth={isLargeRing ? 10 : 8}
          gradient={isValid ? gradients.ringOnHero : [colors.textSecondary, colors.textSecondary]}
        >
          <Text
            variant={isLargeRing ? 'score' : 'title'}
            color={isValid ? 'text' : 'textSecondary'}
            maxFontSizeMultiplier={1}
          >
            {index}
          </Text>
        </ProgressRing>
      </View>
      <View style={[styles.text, !isLargeText && styles.fill]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  column: { alignItems: 'flex-start', gap: spacing.md },
  text: { gap: spacing.xs, maxWidth: '100%' },
  fill: { flex: 1 },
});
