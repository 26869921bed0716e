import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { RadioOption } from './RadioOption';
import { Text } from './Text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** One option of a ChipGroup. */
export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  accessibilityLabel = label,
  style,
}: ChipProps): ReactNode {
  const contentColor = isSelected ? 'text' : 'textSecondary';

  return (
    <RadioOption
      accessibilityLabel={accessibilityLabel}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.chip, style]}
    >
      {icon && <Icon name={icon} size={14} color={contentColor} />}
      <Text variant="label" color={contentColor} style={styles.label}>
        {label}
      </Text>
    </RadioOption>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 1,
  },
  label: { fontSize: 14 },
});
