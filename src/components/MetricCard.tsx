import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Card } from './Card';
import { Text } from './Text';

export function MetricCard({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <Card accessible aria-label={`${label}: ${value}`} style={styles.tile}>
      <Text variant="subtitle" align="center">
        {value}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingHorizontal: spacing.sm, paddingVertical: 14 },
});
