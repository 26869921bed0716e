import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

/** A single choice among Chips, which fill the row and wrap when they do not fit. */
export function ChipGroup({
  accessibilityLabel,
  children,
}: PropsWithChildren<{ accessibilityLabel: string }>): ReactNode {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
