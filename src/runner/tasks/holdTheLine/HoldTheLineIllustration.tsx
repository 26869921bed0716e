import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

import { LINE_STATES, LineShape, type LineState } from './LineShape';

const LABELS: Record<LineState, string> = { steady: 'Hold', bend: 'Keep holding', break: 'Let go' };

export function HoldTheLineIllustration(): ReactNode {
  return (
    <View>
      {LINE_STATES.map((state) => (
        <View key={state} style={styles.row}>
          <LineShape state={state} width={156} breakWidthPt={36} />
          <Text variant="label" allowFontScaling={false}>
            {LABELS[state]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
});
