import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const { colors, cardShadow } = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, boxShadow: cardShadow }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card },
});
