import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { createRange } from '@/core/array';
import type { Size } from '@/core/math';
import { useTheme } from '@/theme/ThemeContext';
import type { ColorName } from '@/theme/themes';
import { radii, spacing } from '@/theme/tokens';

import { SuccessMark } from './SuccessMark';

interface SuccessRowProps {
  trialCount: number;
  correctIndexes: SharedValue<number[]>;
  color: ColorName;
  markSize: Size;
}

/** One mark for each trial, along the top of the task's area. A correct trial fills its mark. */
export function SuccessRow({
  trialCount,
  correctIndexes,
  color,
  markSize,
}: SuccessRowProps): ReactNode {
  const { colors } = useTheme();
  const slotStyle = [styles.slot, markSize, { backgroundColor: colors.surfaceVariant }];
  const fillStyle = { backgroundColor: colors[color] };

  return (
    <View style={[styles.row, { gap: markSize.height }]}>
      {createRange(trialCount).map((index) => (
        <View key={index} style={slotStyle}>
          <SuccessMark index={index} shownIndexes={correctIndexes} style={fillStyle} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', top: spacing.xxl, flexDirection: 'row' },
  slot: { borderRadius: radii.full, overflow: 'hidden' },
});
