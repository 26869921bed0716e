import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

import { BaitShape } from './BaitShape';

const EXAMPLES = [
  { appearance: 'ring', label: 'Ignore' },
  { appearance: 'target', label: 'Tap' },
  { appearance: 'distractor', label: 'Resist' },
] as const;

export function BaitIllustration(): ReactNode {
  return (
    <View style={styles.row}>
      {EXAMPLES.map(({ appearance, label }) => (
        <View key={appearance} style={styles.example}>
          <BaitShape appearance={appearance} />
          <Text
            variant="label"
            color={appearance === 'target' ? 'text' : 'textSecondary'}
            allowFontScaling={false}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 36, paddingTop: spacing.xxl },
  example: { alignItems: 'center', gap: spacing.lg },
});
