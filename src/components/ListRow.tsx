import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { ColorName } from '@/theme/themes';
import { spacing } from '@/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Usually an IconTile or an Icon. */
  leading?: ReactNode;
  /** Sits at the end of the row, or under the text at large text sizes. */
  trailing?: ReactNode;
  /** An icon that stays at the end of the row at every text size. */
  accessory?: ReactNode;
  hasChevron?: boolean;
  /** Makes the whole row one button. */
  onPress?: () => void;
  isDisabled?: boolean;
  /** Replaces the text of a pressable row for screen readers. */
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  accessory,
  hasChevron = false,
  onPress,
  isDisabled,
  accessibilityLabel,
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="label" color={titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {isLargeText && trailing ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
      </View>
      {!isLargeText && trailing}
      {accessory}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  stackedTrailing: { marginTop: spacing.sm, maxWidth: '100%' },
  text: { flex: 1, alignItems: 'flex-start' },
});
