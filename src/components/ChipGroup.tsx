import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

/** A single choice among Chips, which fill the row. */
export function ChipGroup({
  accessibilityLabel,
  canWrap = true,
  children,
}: PropsWithChildren<{ accessibilityLabel: string; canWrap?: boolean }>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.group, canWrap && styles.wrapping]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
});
