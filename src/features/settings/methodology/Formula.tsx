import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import type { CalculationStep } from '@/components/scoring/calculation';
import { CalculationTable } from '@/components/scoring/CalculationTable';
import { Expression } from '@/components/scoring/Expression';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/theme/ThemeContext';
import type { ColorName } from '@/theme/themes';
import { applyOpacity, radii, spacing } from '@/theme/tokens';

interface FormulaProps {
  scoreName: string;
  formula: string;
  exampleSteps: readonly CalculationStep[];
  color: ColorName;
  isInitiallyExpanded?: boolean;
}

/** A formula in words, above its collapsible worked example. */
export function Formula({
  scoreName,
  formula,
  exampleSteps,
  color,
  isInitiallyExpanded = false,
}: FormulaProps): ReactNode {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);

  return (
    <View style={styles.container}>
      <View style={[styles.formula, { backgroundColor: applyOpacity(colors[color], 0.1) }]}>
        <Text variant="label" style={styles.formulaText}>
          <Expression text={formula} />
        </Text>
      </View>
      <Touchable
        aria-label={`Worked example for ${scoreName}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Text variant="label" color={color} style={styles.toggleLabel}>
          Worked example
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color={color} />
      </Touchable>
      {isExpanded && (
        <>
          <Divider />
          <CalculationTable steps={exampleSteps} color={color} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: -spacing.md },
  formula: { marginBottom: spacing.xs, padding: spacing.md, borderRadius: radii.tile },
  formulaText: { fontSize: 14 },
  toggle: { minHeight: 48, flexDirection: 'row', alignItems: 'center' },
  toggleLabel: { flex: 1 },
});
