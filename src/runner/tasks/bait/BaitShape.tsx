import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { useTheme } from '@/theme/ThemeContext';
import type { ColorName } from '@/theme/themes';

import { Glow } from '../Glow';

export const SHAPE_SIZE = 58;

/** Gives the diamond about the same length of outline as a ring. */
const DIAMOND_SIDE_RATIO = 0.86;
const STROKE_RATIO = 0.08;
const GLOW_RATIO = 2.4;

interface ShapeStyle {
  color: ColorName;
  isDiamond?: boolean;
  /** Filled, with a glow around it. */
  isLit?: boolean;
  icon?: IconName;
}

type ShapeAppearance = 'ring' | 'target' | 'distractor' | 'correct' | 'incorrect' | 'missed';

const APPEARANCES: Record<ShapeAppearance, ShapeStyle> = {
  ring: { color: 'text' },
  target: { color: 'text', isDiamond: true },
  distractor: { color: 'distractor', isLit: true },
  correct: { color: 'success', isDiamond: true, isLit: true, icon: 'checkmark' },
  incorrect: { color: 'error', icon: 'close' },
  missed: { color: 'warning', isDiamond: true },
};

export function BaitShape({ appearance }: { appearance: ShapeAppearance }): ReactNode {
  const { colors } = useTheme();
  const { color, isDiamond, isLit, icon } = APPEARANCES[appearance];
  const sideLength = isDiamond ? SHAPE_SIZE * DIAMOND_SIDE_RATIO : SHAPE_SIZE;
  const outlineStyle = {
    width: sideLength,
    height: sideLength,
    borderRadius: isDiamond ? SHAPE_SIZE / 7 : SHAPE_SIZE / 2,
    borderWidth: Math.round(SHAPE_SIZE * STROKE_RATIO),
    borderColor: colors[color],
    backgroundColor: isLit ? colors[color] : undefined,
  };

  return (
    <View style={styles.shape}>
      {isLit && <Glow color={color} width={SHAPE_SIZE * GLOW_RATIO} opacity={0.8} />}
      <View style={[styles.outline, outlineStyle, isDiamond && styles.rotated]} />
      {icon && <Icon name={icon} size={SHAPE_SIZE / 2} color={isLit ? 'onPrimary' : color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  shape: { width: SHAPE_SIZE, height: SHAPE_SIZE, alignItems: 'center', justifyContent: 'center' },
  outline: { position: 'absolute' },
  rotated: { transform: [{ rotate: '45deg' }] },
});
