import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AMBIENCE_CONTENT } from '@/components/content/focus';
import { Icon } from '@/components/Icon';
import { RadioOption } from '@/components/RadioOption';
import { Text } from '@/components/Text';
import type { Ambience } from '@/domain/focus/records';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { radii, spacing } from '@/theme/tokens';

interface AmbienceOptionProps {
  ambience: Ambience;
  isSelected: boolean;
  onPress: () => void;
}

export function AmbienceOption({ ambience, isSelected, onPress }: AmbienceOptionProps): ReactNode {
  const isLargeText = useIsLargeText();
  const { label, icon } = AMBIENCE_CONTENT[ambience];
  const contentColor = isSelected ? 'text' : 'textSecondary';

  return (
    <RadioOption
      accessibilityLabel={label}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.option, isLargeText && styles.halfWidth]}
    >
      <Icon name={icon} size={24} color={contentColor} />
      <Text variant="badge" color={contentColor} align="center">
        {label}
      </Text>
    </RadioOption>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    flexBasis: '20%',
    minHeight: 72,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingTop: 14,
    paddingBottom: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  halfWidth: { flexBasis: '40%' },
});
