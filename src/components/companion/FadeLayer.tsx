import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { createTiming } from '@/theme/motion';

const FADE_TIMING = createTiming(1600, Easing.inOut(Easing.quad));

interface FadeLayerProps {
  initialOpacity: number;
  targetOpacity: number;
  children: ReactNode;
}

/** Fills its parent and fades to each `targetOpacity`. */
export function FadeLayer({ initialOpacity, targetOpacity, children }: FadeLayerProps): ReactNode {
  const opacity = useSharedValue(initialOpacity);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(targetOpacity, FADE_TIMING));
  }, [opacity, targetOpacity]);

  return (
    <Animated.View testID="companion-layer" style={[StyleSheet.absoluteFill, animatedStyle]}>
      {children}
    </Animated.View>
  );
}
