import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTheme } from '@/theme/ThemeContext';
import type { ColorName } from '@/theme/themes';
import { applyOpacity } from '@/theme/tokens';

const CORNER_RATIO = 0.24;
const OUTLINE_WIDTH = 3;

export type TileAppearance = 'plain' | 'lit' | 'repeated' | 'correct' | 'incorrect' | 'missed';

interface TileStyle {
  fill: ColorName;
  hasGlow?: boolean;
  outline?: ColorName;
  icon?: IconName;
}

const APPEARANCES: Record<TileAppearance, TileStyle> = {
  plain: { fill: 'surfaceVariant' },
  lit: { fill: 'tracking', hasGlow: true },
  repeated: { fill: 'successContainer', outline: 'success' },
  correct: { fill: 'success', hasGlow: true, icon: 'checkmark' },
  incorrect: { fill: 'error', hasGlow: true, icon: 'close' },
  missed: { fill: 'warningContainer', outline: 'warning' },
};

interface TileFaceProps {
  appearance: TileAppearance;
  size: number;
  /** The tile's position in the sequence, from 1. */
  stepNumber?: number;
}

export function TileFace({ appearance, size, stepNumber }: TileFaceProps): ReactNode {
  const { colors } = useTheme();
  const { fill, hasGlow, outline, icon } = APPEARANCES[appearance];

  return (
    <View
      style={[
        styles.face,
        { width: size, height: size, borderRadius: size * CORNER_RATIO },
        { backgroundColor: colors[fill] },
        hasGlow && { boxShadow: `0 0 ${size / 3}px ${applyOpacity(colors[fill], 0.5)}` },
        outline && { borderWidth: OUTLINE_WIDTH, borderColor: colors[outline] },
      ]}
    >
      {icon && <Icon name={icon} size={size * 0.45} color="onPrimary" />}
      {stepNumber !== undefined && (
        <Text variant="title" color={outline ?? 'onPrimary'} allowFontScaling={false}>
          {stepNumber}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'center' },
});
