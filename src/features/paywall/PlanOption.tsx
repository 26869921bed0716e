import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PLAN_CONTENT } from '@/components/content/plans';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Product } from '@/services/billing/billing';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

export const PLAN_OPTION_HEIGHT = 68;

interface PlanOptionProps {
  product: Product;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PlanOption({
  product: { productId, displayPrice },
  isSelected,
  isDisabled,
  onPress,
}: PlanOptionProps): ReactNode {
  const { colors } = useTheme();
  const { name, billingNote } = PLAN_CONTENT[productId];
  const colorStyle = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${displayPrice}. ${billingNote}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.option, colorStyle]}
    >
      <ListRow
        leading={
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isSelected ? 'primary' : 'textSecondary'}
          />
        }
        title={name}
        subtitle={billingNote}
        trailing={<Text variant="heading">{displayPrice}</Text>}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: PLAN_OPTION_HEIGHT,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 2,
  },
});
