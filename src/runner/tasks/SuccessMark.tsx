import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';

import { createTiming } from '@/theme/motion';

const FADE_TIMING = createTiming(300);

interface SuccessMarkProps {
  index: number;
  shownIndexes: SharedValue<number[]>;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The lasting mark of one correct trial. It fills its parent and fades in without a render. */
export function SuccessMark({ index, shownIndexes, style, children }: SuccessMarkProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: withTiming(shownIndexes.get().includes(index) ? 1 : 0, FADE_TIMING),
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, style, animatedStyle]}>
      {children}
    </Animated.View>
  );
}
