import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  style?: StyleProp<ViewStyle>;
}

export function ValueRow({ label, value, style }: ValueRowProps): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={[styles.row, style]}>
      <Text variant="bodySmall" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="label" align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  label: { flex: 1 },
  value: { maxWidth: '60%' },
});
