import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

import { ChartIllustration } from './ChartIllustration';
import { FILTER_CONTENT } from './list/historyFilters';

export function EmptyHistory(): ReactNode {
  return (
    <View style={styles.content}>
      <ChartIllustration />
      <Text role="heading" variant="subtitle" align="center" style={styles.title}>
        No results yet
      </Text>
      <Text color="textSecondary" align="center">
        {FILTER_CONTENT.all.emptyMessage}
      </Text>
      <Button
        label="Start test"
        onPress={() => router.navigate('/assessment')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    alignSelf: 'center',
    maxWidth: 300,
  },
  title: { marginTop: spacing.lg },
  button: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
