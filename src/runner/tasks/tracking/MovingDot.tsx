import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { DOT_DIAMETER, getDotPosition, type DotPath } from '@/domain/tasks/trackingMotion';

import { DotShape, SHAPE_TO_DOT_RATIO, type DotAppearance } from './DotShape';

interface MovingDotProps {
  path: DotPath;
  appearance: DotAppearance;
  arenaSize: number;
  motionElapsedMs: DerivedValue<number>;
}

export function MovingDot({
  path,
  appearance,
  arenaSize,
  motionElapsedMs,
}: MovingDotProps): ReactNode {
  const size = arenaSize * DOT_DIAMETER * SHAPE_TO_DOT_RATIO;
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = getDotPosition(path, motionElapsedMs.get());
    return { transform: [{ translateX: x * arenaSize }, { translateY: y * arenaSize }] };
  });

  return (
    <Animated.View
      testID={`dot-${appearance}`}
      style={[styles.dot, { left: -size / 2, top: -size / 2 }, animatedStyle]}
    >
      <DotShape appearance={appearance} size={size} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dot: { position: 'absolute', pointerEvents: 'none' },
});
