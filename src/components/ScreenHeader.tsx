import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { closeScreen } from './navigation';
import { Text } from './Text';

const ACTION_BUTTONS = {
  back: { icon: 'chevron-back', accessibilityLabel: 'Back' },
  close: { icon: 'close', accessibilityLabel: 'Close' },
  minimize: { icon: 'chevron-down', accessibilityLabel: 'Minimise' },
  pause: { icon: 'pause', accessibilityLabel: 'Pause' },
} satisfies Record<string, { icon: IconName; accessibilityLabel: string }>;

interface ScreenHeaderProps {
  action: keyof typeof ACTION_BUTTONS;
  /** Closes the screen by default. */
  onAction?: () => void;
  isActionDisabled?: boolean;
  title?: string;
  trailing?: ReactNode;
}

export function ScreenHeader({
  action,
  onAction = closeScreen,
  isActionDisabled,
  title,
  trailing,
}: ScreenHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton {...ACTION_BUTTONS[action]} isDisabled={isActionDisabled} onPress={onAction} />
      <View style={styles.title}>
        {title !== undefined && (
          <Text role="heading" variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
