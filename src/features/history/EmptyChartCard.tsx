import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

import { ChartIllustration } from './ChartIllustration';

/** Replaces the chart while the history holds no valid assessment. */
export function EmptyChartCard(): ReactNode {
  return (
    <Card style={styles.card}>
      <ChartIllustration />
      <Text color="textSecondary" align="center">
        Your chart starts with your first valid test.
      </Text>
      <Button
        isCompact
        label="Start test"
        variant="secondary"
        onPress={() => router.navigate('/assessment')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md },
});
