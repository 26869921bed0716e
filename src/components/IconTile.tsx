import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';
import type { ColorName } from '@/theme/themes';
import { applyOpacity, radii } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  /** A large tile is a circle, for the top of a message. */
  isLarge?: boolean;
}

export function IconTile({ icon, color = 'primary', isLarge = false }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = applyOpacity(colors[color], 0.14);
  return (
    <View style={[styles.tile, isLarge && styles.large, { backgroundColor }]}>
      <Icon name={icon} color={color} size={isLarge ? 34 : 22} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 72, height: 72, borderRadius: radii.full },
});
