import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { createRange } from '@/core/array';
import { getShapeOffset, LAYOUT_RADIUS_PT, type BaitTrial } from '@/domain/tasks/bait';
import { useTheme } from '@/theme/ThemeContext';

const DOT_RADIUS = 4;
const RADIUS = LAYOUT_RADIUS_PT + DOT_RADIUS;
const SIZE = 2 * RADIUS;

interface PositionMarkersProps {
  shapeCount: number;
  openTrial: DerivedValue<BaitTrial | undefined>;
}

/** While no trial is open, a faint dot at each position where a shape will appear. */
export function PositionMarkers({ shapeCount, openTrial }: PositionMarkersProps): ReactNode {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => ({ opacity: openTrial.get() ? 0 : 1 }));

  return (
    <Animated.View style={[styles.markers, animatedStyle]}>
      <Svg width={SIZE} height={SIZE} viewBox={`${-RADIUS} ${-RADIUS} ${SIZE} ${SIZE}`}>
        {createRange(shapeCount).map((shapeIndex) => {
          const { x, y } = getShapeOffset(shapeIndex, shapeCount);
          return <Circle key={shapeIndex} cx={x} cy={y} r={DOT_RADIUS} fill={colors.border} />;
        })}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  markers: { position: 'absolute' },
});
