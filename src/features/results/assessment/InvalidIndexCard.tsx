import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { radii } from '@/theme/tokens';

import { IndexRingLayout } from './IndexRingLayout';

export function InvalidIndexCard({ index }: { index: number }): ReactNode {
  return (
    <Card style={styles.card}>
      <IndexRingLayout index={index} isValid={false}>
        <Text variant="heading">This one doesn’t count</Text>
        <Text variant="caption" color="textSecondary">
          It stays in your history, but isn’t compared or used for suggestions.
        </Text>
      </IndexRingLayout>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.hero },
});
