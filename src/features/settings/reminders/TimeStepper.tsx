import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

interface TimeStepperProps {
  label: string;
  stepMin: number;
  /** `stepMin` in words, for screen readers. */
  stepDescription: string;
  onStep: (offsetMin: number) => void;
}

export function TimeStepper({
  label,
  stepMin,
  stepDescription,
  onStep,
}: TimeStepperProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.stepper, { borderColor: colors.border }]}>
      <IconButton
        icon="remove"
        accessibilityLabel={`${stepDescription} earlier`}
        onPress={() => onStep(-stepMin)}
      />
      <Text variant="label" align="center" style={styles.label}>
        {label}
      </Text>
      <IconButton
        icon="add"
        accessibilityLabel={`${stepDescription} later`}
        onPress={() => onStep(stepMin)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
  },
  label: { minWidth: 60 },
});
