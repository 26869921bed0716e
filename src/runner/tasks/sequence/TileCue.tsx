import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';

import { useReduceMotion } from '@/hooks/ReduceMotionProvider';

import { TileFace } from './TileFace';

const INITIAL_GROWTH = 0.06;

interface TileCueProps {
  tileIndex: number;
  size: number;
  tileIndexes: readonly number[];
  cuePosition: DerivedValue<number>;
}

/** Lights a tile for each of its steps in `tileIndexes`, fading out at the end of the step. */
export function TileCue({ tileIndex, size, tileIndexes, cuePosition }: TileCueProps): ReactNode {
  const growth = useReduceMotion() ? 0 : INITIAL_GROWTH;
  const animatedStyle = useAnimatedStyle(() => {
    const stepIndex = Math.floor(cuePosition.get());
    const stepProgress = tileIndexes[stepIndex] === tileIndex ? cuePosition.get() - stepIndex : 1;
    return {
      opacity: interpolate(stepProgress, [0, 0.7, 1], [1, 1, 0]),
      transform: [{ scale: 1 + growth * (1 - stepProgress) ** 3 }],
    };
  });

  return (
    <Animated.View
      testID={`tile-cue-${tileIndex}`}
      style={[StyleSheet.absoluteFill, animatedStyle]}
    >
      <TileFace appearance="lit" size={size} />
    </Animated.View>
  );
}
