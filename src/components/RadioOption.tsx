import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';

import { Touchable } from './Touchable';

interface RadioOptionProps {
  accessibilityLabel: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The role, checked state and colours of one option in a group. `style` gives its shape. */
export function RadioOption({
  accessibilityLabel,
  isSelected,
  isDisabled,
  onPress,
  style,
  children,
}: RadioOptionProps): ReactNode {
  const { colors } = useTheme();
  const colorStyle = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Touchable
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[colorStyle, style]}
    >
      {children}
    </Touchable>
  );
}
