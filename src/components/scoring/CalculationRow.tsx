import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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
  const { label, expression, value } = step;
  const equation = expression === undefined ? value : `${expression} = ${value}`;

  return (
    <View accessible aria-label={`${label}: ${equation}`} style={styles.row}>
      <View style={styles.description}>
        <Text
          variant={resultColor ? 'label' : 'body'}
          color={resultColor ? 'text' : 'textSecondary'}
          style={styles.label}
        >
          <Expression text={label} />
        </Text>
        {expression !== undefined && <Text style={styles.expression}><Expression text={expression} /></Text>}
      </View>
      <Text
        variant={resultColor ? 'subtitle' : 'label'}
        color={resultColor}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  description: { flex: 1 },
  label: { fontSize: 15, lineHeight: 21 },
  expression: { fontSize: 14, lineHeight: 21 },
  value: { maxWidth: '45%' },
});
