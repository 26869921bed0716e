import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme/tokens';

import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  style?: StyleProp<ViewStyle>;
}

export function ValueRow({ label, value, style }: ValueRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.container, !isLargeText && styles.row, style]}
    >
      <Text variant="bodySmall" color="textSecondary" style={!isLargeText && styles.label}>
        {label}
      </Text>
      <Text variant="label" style={!isLargeText && styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  container: { paddingVertical: spacing.md },
  label: { flex: 1 },
  value: { maxWidth: '60%', textAlign: 'right' },
});
