import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PLAN_CONTENT } from '@/components/content/plans';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { RadioOption } from '@/components/RadioOption';
import { Text } from '@/components/Text';
import type { Product } from '@/services/billing/billing';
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
  const { name, billingNote } = PLAN_CONTENT[productId];

  return (
    <RadioOption
      accessibilityLabel={`${name}, ${displayPrice}. ${billingNote}`}
      isSelected={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.option}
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
    </RadioOption>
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
