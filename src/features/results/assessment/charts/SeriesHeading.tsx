import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

export function SeriesHeading({ title, summary }: { title: string; summary: string }): ReactNode {
  return (
    <View style={styles.heading}>
      <Text variant="labelSmall">{title}</Text>
      <Text variant="caption" color="textSecondary">
        {summary}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginBottom: 6,
  },
});
