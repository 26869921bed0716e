import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useReduceMotion } from '@/hooks/ReduceMotionProvider';
import { createTiming } from '@/theme/motion';

import { TileFace } from './TileFace';
import type { TileMark } from './tileMarks';

const FEEDBACK_TIMING = createTiming(520, Easing.linear);
const INITIAL_GROWTH = 0.08;

/** Animates once, on mount. The mark of a tap fades out; that of a result stays. */
export function TileFeedback({ mark, size }: { mark: TileMark; size: number }): ReactNode {
  const growth = useReduceMotion() ? 0 : INITIAL_GROWTH;
  const finalOpacity = mark.appearance === 'lit' ? 0 : 1;
  const progress = useSharedValue(0);

  useEffect(() => progress.set(withTiming(1, FEEDBACK_TIMING)), [progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.4, 1], [1, 1, finalOpacity]),
    transform: [{ scale: 1 + growth * (1 - progress.get()) ** 4 }],
  }));

  return (
    <Animated.View
      testID={`tile-mark-${mark.appearance}`}
      style={[StyleSheet.absoluteFill, animatedStyle]}
    >
      <TileFace {...mark} size={size} />
    </Animated.View>
  );
}
