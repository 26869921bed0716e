import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { ColorName } from '@/theme/themes';
import { spacing } from '@/theme/tokens';

import { Text } from '../Text';
import type { CalculationStep } from './calculation';
import { Expression } from './Expression';

interface CalculationRowProps {
  step: CalculationStep;
  /** Emphasizes the row as the result, with its value in this colour. */
  resultColor?: ColorName;
}

export function CalculationRow({ step, resultColor }: CalculationRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const { label, expression, value } = step;
  const equation = expression === undefined ? value : `${expression} = ${value}`;

  return (
    <View
      accessible
      aria-label={`${label}: ${equation}`}
      style={[styles.step, !isLargeText && styles.row]}
    >
      <View style={!isLargeText && styles.description}>
        <Text
          variant={resultColor ? 'label' : 'bodySmall'}
          color={resultColor ? 'text' : 'textSecondary'}
        >
          <Expression text={label} />
        </Text>
        {expression !== undefined && (
          <Text style={styles.expression}>
            <Expression text={expression} />
          </Text>
        )}
      </View>
      <Text variant={resultColor ? 'subtitle' : 'label'} color={resultColor} align="right">
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  description: { flex: 1 },
  expression: { fontSize: 14, lineHeight: 21 },
});
